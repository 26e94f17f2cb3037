import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { useFormats } from "../../hooks";
import { TextField, type TextFieldProps } from "./TextField";

export type FormTextFieldProps<
  Values extends FieldValues,
  Output,
> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A text field bound to a form that a domain schema checks. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>) {
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message;
  return (
    <TextField
      {...rest}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problem && formats.problem(problem)}
    />
  );
}
