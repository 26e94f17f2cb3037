import { signOut } from "../../store/account";
import { api } from "../../store/api";

/** Signs out, and waits for what the app itself does not: the server's answer and the store's last notice. */
export async function endSession() {
  const told = jest.spyOn(api.auth, "signOut");
  await signOut();
  await Promise.allSettled(told.mock.results.map(({ value }) => value));
  told.mockRestore();
  await new Promise(requestAnimationFrame);
}
