import { useMutation } from "@tanstack/react-query";
import { createPasswordLink, revokeMemberTokens, updateMember, type Member } from "~/api/members";
import { forgetSession } from "~/api/session";
import { confirmAction } from "~/components/confirmation";
import { showToast } from "~/components/toasts";
import { LAST_ADMIN_TEXT } from "./member-rules";
import { showPasswordLink } from "./password-link-dialog";

interface MemberActions {
  createLink: () => void;
  confirmSignOut: () => void;
  confirmDeactivation: () => void;
  reactivate: () => void;
}

export function useMemberActions(member: Member, isCurrentUser: boolean): MemberActions {
  const { id, displayName } = member;
  const linkCreation = useMutation({
    mutationFn: () => createPasswordLink(id),
    onSuccess: (link) => showPasswordLink(member, link),
  });
  const signOut = useMutation({
    mutationFn: () => revokeMemberTokens(id),
    onSuccess: () =>
      showToast(
        isCurrentUser ? "Your other devices are signed out." : `${displayName} is signed out everywhere.`,
      ),
  });
  const activation = useMutation({
    mutationFn: async (isActive: boolean) => {
      await updateMember(id, { isActive });
      if (isCurrentUser) await forgetSession();
    },
    meta: { errorTexts: { last_admin: LAST_ADMIN_TEXT } },
    onSuccess: (_data, isActive) =>
      showToast(`${displayName} is ${isActive ? "reactivated" : "deactivated"}.`),
  });

  return {
    createLink: () => linkCreation.mutate(),
    reactivate: () => activation.mutate(true),
    confirmSignOut: () =>
      confirmAction({
        title: isCurrentUser ? "Sign out your other devices?" : `Sign out ${displayName} everywhere?`,
        message:
          "Unsent work on the phone is kept, and is sent after the next sign-in. If a phone is lost, reset the password too.",
        confirmLabel: "Sign out devices",
        onConfirm: () => signOut.mutate(),
      }),
    confirmDeactivation: () =>
      confirmAction({
        title: isCurrentUser ? "Deactivate your own account?" : `Deactivate ${displayName}?`,
        message:
          "The account is signed out everywhere and cannot sign in. Its responses are kept. Unsent work stays on the phone, and can be sent only if an administrator reactivates the account.",
        confirmLabel: "Deactivate",
        onConfirm: () => activation.mutate(false),
      }),
  };
}
