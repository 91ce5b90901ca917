import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";
import { CredentialsForm } from "@/components/account/credentials-form";
import { SignInLayout } from "@/components/account/sign-in-layout";
import { useAppDispatch } from "@/hooks/use-store";
import { signIn } from "@/store/auth-thunks";

/** On success the navigator replaces the signed-out screens with My surveys. */
export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">): ReactNode {
  const dispatch = useAppDispatch();
  const { portal, email } = route.params;
  return (
    <SignInLayout portal={portal} onBack={() => navigation.goBack()}>
      <CredentialsForm
        initialEmail={email}
        onSubmit={(credentials) => dispatch(signIn(portal, credentials))}
      />
    </SignInLayout>
  );
}
