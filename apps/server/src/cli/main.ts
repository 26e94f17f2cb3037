import { Command } from "commander";
import { version } from "../installation";
import { addServeCommand } from "./serve";

const program = new Command("deulpan")
  .description(
    "The Deulpan server. Every command reads the settings that `deulpan serve --help` lists.",
  )
  .version(version)
  .showHelpAfterError();

addServeCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`deulpan: ${(error as Error).message}`);
  process.exit(1);
}
