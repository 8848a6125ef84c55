export type SignInParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
};
