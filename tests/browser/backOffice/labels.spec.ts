import { readFileSync } from "node:fs";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { clickButton, expect, fillFields, followLinks, test } from "./fixtures";

// Without `wasmBinary`, zxing-wasm downloads its module.
const wasmFile = readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

// 288 dpi, close to an office printer.
test.use({ deviceScaleFactor: 3 });

const ASSET_TAGS = {
  "one-digit": "7",
  typical: "AB-0142",
  "non-ASCII": "Aä/<測>&1",
  "100-character": "A-long-tag".repeat(10),
};

for (const [description, assetTag] of Object.entries(ASSET_TAGS)) {
  test(`a printed label decodes to its ${description} asset tag`, async ({ page }) => {
    await followLinks(page, "Devices", "Add device");
    await fillFields(page, { Name: "Laser level", "Asset tag": assetTag, Type: "Survey" });
    await clickButton(page, "Save");
    await page.getByLabel(`Select ${assetTag}`, { exact: true }).check();
    await clickButton(page, "Print 1 label");
    await page.emulateMedia({ media: "print" });

    const barcodes = await readBarcodes(await page.getByRole("figure").screenshot());

    expect(barcodes).toMatchObject([{ format: "QRCode", text: assetTag }]);
  });
}
