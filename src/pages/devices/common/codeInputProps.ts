/** For asset tags and serial numbers, which the keyboard must not correct. */
export const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false } as const;
