import { Row } from "../layout";
import { Chip } from "./Chip";
import type { Option } from "./SelectField";

type ChipChoicesProps<Value> = {
  options: Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

/** Any number of a few options. */
export function ChipChoices<Value extends string>({
  options,
  values,
  onChange,
}: ChipChoicesProps<Value>) {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {options.map(({ value, label }) => {
        const on = values.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            text={label}
            on={on}
            onPress={() =>
              onChange(
                on
                  ? values.filter((other) => other !== value)
                  : [...values, value],
              )
            }
          />
        );
      })}
    </Row>
  );
}
