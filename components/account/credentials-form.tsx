import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useSignInErrorText } from "@/hooks/use-sign-in-error-text";
import { useAppDispatch } from "@/hooks/use-store";
import { hasProblemCode, RequestError } from "@/lib/api/request-failure";
import type { Portal } from "@/lib/services/preferences";
import { signIn, signInWithProvider } from "@/store/auth-thunks";
import type { AppThunk } from "@/store/store";

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

type SignInMethod = "password" | "singleSignOn";

interface CredentialsFormProps {
  portal: Portal;
  initialEmail?: string;
  isEmailReadOnly?: boolean;
}

interface SignInErrors {
  email?: string;
  password?: string;
  request?: string;
}

export function CredentialsForm({
  portal,
  initialEmail = "",
  isEmailReadOnly,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const describeSignInError = useSignInErrorText();
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState("");
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [activeMethod, setActiveMethod] = useState<SignInMethod>();
  const [errors, setErrors] = useState<SignInErrors>({});

  function findEmailError(): string | undefined {
    return EMAIL_PATTERN.test(email.trim()) ? undefined : t("signIn.errors.invalidEmail");
  }

  function showRequestError(error: unknown): void {
    const failure = error instanceof RequestError ? error.failure : null;
    if (hasProblemCode(failure, "invalid_credentials"))
      setErrors({ password: t("signIn.errors.wrongCredentials") });
    else if (hasProblemCode(failure, "invalid_request"))
      setErrors({ email: t("signIn.errors.invalidEmail") });
    else setErrors({ request: describeSignInError(error) });
  }

  function startSignIn(method: SignInMethod, inputErrors: SignInErrors, thunk: AppThunk): void {
    setErrors(inputErrors);
    if (inputErrors.email || inputErrors.password || activeMethod) return;
    setActiveMethod(method);
    dispatch(thunk)
      .catch(showRequestError)
      .finally(() => setActiveMethod(undefined));
  }

  function handleSubmit(): void {
    const passwordError = password === "" ? t("signIn.errors.missingPassword") : undefined;
    startSignIn(
      "password",
      { email: findEmailError(), password: passwordError },
      signIn(portal, { email: email.trim(), password }),
    );
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t("signIn.email")}
        icon="mail-outline"
        value={email}
        onChangeText={setEmail}
        readOnly={isEmailReadOnly}
        errorMessage={errors.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t("signIn.password")}
        icon="lock-closed-outline"
        value={password}
        onChangeText={setPassword}
        errorMessage={errors.password}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            label={t(isPasswordVisible ? "signIn.hidePassword" : "signIn.showPassword")}
            color={colors.secondaryText}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {errors.request !== undefined && <FieldError message={errors.request} />}
      <Button
        label={t("signIn.submit")}
        icon="log-in-outline"
        isBusy={activeMethod === "password"}
        onPress={handleSubmit}
        style={styles.submitButton}
      />
      <Row aria-hidden>
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
        <Text variant="secondary" isMuted>
          {t("signIn.or")}
        </Text>
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      </Row>
      <Button
        label={t("signIn.singleSignOn")}
        icon="key-outline"
        variant="outline"
        isBusy={activeMethod === "singleSignOn"}
        onPress={() =>
          startSignIn("singleSignOn", { email: findEmailError() }, signInWithProvider(portal, email.trim()))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  divider: { flex: 1, height: 1 },
  submitButton: { marginTop: spacing.sm },
});
