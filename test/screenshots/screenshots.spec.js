import path from "node:path";
import { test } from "../e2e/support";
import { runScreenFlow, SCREEN_FLOWS } from "./screenFlows";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const HIDDEN_SYSTEM_NOTES = ".system-note { display: none }";

for (const flow of SCREEN_FLOWS) {
  test(flow.name, { tag: `@${flow.area}` }, async ({ page }, { project }) => {
    await runScreenFlow(page, flow, (stateName) =>
      page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${stateName}.png`),
        style: HIDDEN_SYSTEM_NOTES,
      }),
    );
  });
}
