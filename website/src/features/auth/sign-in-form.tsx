import { Anchor, Button, Divider, Stack, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useDisclosure } from "@mantine/hooks";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoKeyOutline, IoLogInOutline, IoMailOutline } from "react-icons/io5";
import { z } from "zod";
import { hasProblemCode } from "~/api/client";
import { describeError } from "~/api/error-text";
import { signIn } from "~/api/session";
import { Notice } from "~/components/notice";
import { currentPasswordSchema, emailSchema } from "./field-schemas";
import { PasswordField } from "./password-field";
import { PopupBlockedError } from "./single-sign-on";

const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

function describeSsoError(error: Error): string {
  if (error instanceof PopupBlockedError) {
    return "Your browser blocked the sign-in window. Allow pop-ups for this site and try again.";
  }
  return describeError(error, {
    sso_not_configured:
      "Single sign-on is not set up for that e-mail address. Check it, or use your password.",
    sso_provider_unavailable:
      "Your organization's sign-in is not answering. Try again, or use your password.",
    invalid_request: "Single sign-on works only at the server's own address. Ask your administrator for it.",
  });
}

interface SignInFormProps {
  initialEmail?: string;
  initialErrorText?: string;
  isEmailFixed?: boolean;
  onStartSso: (email: string) => Promise<void>;
}

export function SignInForm(props: SignInFormProps): ReactNode {
  const { initialEmail = "", initialErrorText, isEmailFixed = false, onStartSso } = props;
  const [errorText, setErrorText] = useState(initialErrorText);
  const [isHelpOpen, help] = useDisclosure();
  const form = useForm({
    initialValues: { email: initialEmail, password: "" },
    validate: schemaResolver(credentialsSchema, { sync: true }),
  });

  const passwordSignIn = useMutation({
    mutationFn: signIn,
    meta: { showsError: true },
    onMutate: () => setErrorText(undefined),
    onError: (error) => {
      if (hasProblemCode(error, "invalid_credentials")) {
        form.setFieldError("password", "That e-mail and password do not match. Check them and try again.");
      } else {
        setErrorText(describeError(error));
      }
    },
  });
  const ssoStart = useMutation({
    mutationFn: onStartSso,
    meta: { showsError: true, keepsQueries: true },
    onMutate: () => setErrorText(undefined),
    onError: (error) => setErrorText(describeSsoError(error)),
  });

  function startSso(): void {
    form.clearErrors();
    if (form.validateField("email").hasError) form.getInputNode("email")?.focus();
    else ssoStart.mutate(form.values.email.trim());
  }

  return (
    <form noValidate onSubmit={form.onSubmit((credentials) => passwordSignIn.mutate(credentials))}>
      <Stack gap="md">
        {errorText !== undefined && <Notice tone="error">{errorText}</Notice>}
        <TextInput
          label="E-mail"
          type="email"
          size="md"
          autoComplete="username"
          autoFocus={!isEmailFixed}
          readOnly={isEmailFixed}
          leftSection={<IoMailOutline size={18} aria-hidden />}
          errorProps={{ role: "alert" }}
          {...form.getInputProps("email")}
        />
        <PasswordField
          label="Password"
          size="md"
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps("password")}
        />
        <Anchor
          component="button"
          type="button"
          size="sm"
          fw={500}
          mr="auto"
          mt={-4}
          aria-expanded={isHelpOpen}
          onClick={help.toggle}
        >
          Forgot your password?
        </Anchor>
        {isHelpOpen && (
          <Notice tone="info">
            Ask an administrator of your organization to choose “Reset password” beside your name in Members.
            They will give you a link that sets a new one.
          </Notice>
        )}
        <Button
          type="submit"
          size="md"
          loading={passwordSignIn.isPending}
          leftSection={<IoLogInOutline size={20} aria-hidden />}
        >
          Sign in
        </Button>
        <Divider label="or" color="var(--cf-border)" />
        <Button
          variant="default"
          size="md"
          loading={ssoStart.isPending}
          leftSection={<IoKeyOutline size={18} aria-hidden />}
          onClick={startSso}
        >
          Use single sign-on
        </Button>
      </Stack>
    </form>
  );
}
