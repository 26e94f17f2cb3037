import { ProfileForm } from "../components/account";
import { useAccount } from "../hooks";

export function EditProfileScreen() {
  const account = useAccount();
  return account && <ProfileForm account={account} />;
}
