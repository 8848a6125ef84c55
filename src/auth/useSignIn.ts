import { createApiClient } from "../api/createApiClient";
import { startSignIn, verifyCode } from "../api/generated";
import { useDependencies } from "../hooks/useDependencies";
import { useAppDispatch } from "../redux/store";
import { startSession } from "./sessionThunks";

export function useSignIn() {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  return {
    async requestCode(email: string): Promise<void> {
      await startSignIn({ client: createApiClient(dependencies), body: { email } });
    },
    async submitCode(email: string, code: string): Promise<void> {
      const client = createApiClient(dependencies);
      const response = await verifyCode({ client, body: { email, code } });
      await dispatch(startSession(response.data));
    },
  };
}
