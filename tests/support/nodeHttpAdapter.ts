import type { AxiosAdapter } from "axios";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

type FormDataPart = { fieldName: string } & (
  { string: string } | { uri: string; name: string; type: string }
);

declare const nodeGlobals: { Blob: typeof Blob; FormData: typeof FormData };

const sendOverHttp: AxiosAdapter = jest
  .requireActual("axios/dist/node/axios.cjs")
  .getAdapter("http");

function buildNodeFormData(parts: FormDataPart[]): FormData {
  const formData = new nodeGlobals.FormData();
  for (const part of parts) {
    if ("uri" in part) {
      const content = readFileSync(fileURLToPath(part.uri));
      const blob = new nodeGlobals.Blob([content], { type: part.type });
      formData.append(part.fieldName, blob, part.name);
    } else {
      formData.append(part.fieldName, part.string);
    }
  }
  return formData;
}

/** Sends over `node:http`, and reads `{uri, name, type}` parts from disk as React Native does. */
export const nodeHttpAdapter: AxiosAdapter = async (config) => {
  const data = config.data?.getParts ? buildNodeFormData(config.data.getParts()) : config.data;
  // A retry resends the `config` of the response or error, so that must hold the original data.
  try {
    return { ...(await sendOverHttp({ ...config, data, proxy: false })), config };
  } catch (error) {
    throw Object.assign(error as Error, { config });
  }
};
