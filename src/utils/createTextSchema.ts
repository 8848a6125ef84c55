import { string } from "yup";
import { countCharacters, formatCount } from "./text";

type Limits = { minLength: number; maxLength: number; tooShortMessage: string };

/** Returns a form field's schema whose length limits count as the server's do. */
export function createTextSchema({ minLength, maxLength, tooShortMessage }: Limits) {
  const tooLongMessage = `Use at most ${formatCount(maxLength, "character")}`;
  return string()
    .test("minLength", tooShortMessage, (text = "") => countCharacters(text) >= minLength)
    .test("maxLength", tooLongMessage, (text = "") => countCharacters(text) <= maxLength);
}
