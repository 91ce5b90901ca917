import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useFailureText } from "@/hooks/use-failure-text";
import type { Credentials } from "@/lib/api/auth";
import { hasHttpStatus, RequestError } from "@/lib/api/request-failure";

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

interface CredentialsFormProps {
  initialEmail?: string;
  isEmailReadOnly?: boolean;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

interface SignInErrors {
  email?: string;
  password?: string;
  request?: string;
}

export function CredentialsForm({
  initialEmail = "",
  isEmailReadOnly,
  onSubmit,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const describeFailure = useFailureText();
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState("");
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errors, setErrors] = useState<SignInErrors>({});

  function describeError(error: unknown): SignInErrors {
    if (!(error instanceof RequestError)) {
      console.warn("storing the session failed", error);
      return { request: t("errors.storage") };
    }
    const { failure } = error;
    if (hasHttpStatus(failure, 401) || hasHttpStatus(failure, 422))
      return { password: t("signIn.errors.wrongCredentials") };
    if (failure.kind === "http" && failure.status === 429 && failure.retryAfterSeconds) {
      return {
        request: t("signIn.errors.tooManyTries", { count: Math.ceil(failure.retryAfterSeconds / 60) }),
      };
    }
    return { request: describeFailure(failure) };
  }

  function handleSubmit(): void {
    const inputErrors = {
      email: EMAIL_PATTERN.test(email.trim()) ? undefined : t("signIn.errors.invalidEmail"),
      password: password === "" ? t("signIn.errors.missingPassword") : undefined,
    };
    setErrors(inputErrors);
    if (inputErrors.email || inputErrors.password || isSubmitting) return;

    setIsSubmitting(true);
    onSubmit({ email: email.trim(), password }).catch((error: unknown) => {
      setErrors(describeError(error));
      setIsSubmitting(false);
    });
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
        isBusy={isSubmitting}
        onPress={handleSubmit}
        style={styles.submitButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  submitButton: { marginTop: spacing.sm },
});
