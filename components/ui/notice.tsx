import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Button } from "./button";
import { FirstLineIcon } from "./first-line-icon";
import type { IconName } from "./icon";
import { Row, RowContent } from "./row";
import { Text } from "./text";

export interface NoticeAction {
  label: string;
  icon?: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

export function Notice({ tone, icon, title, message, action, secondaryAction }: NoticeProps): ReactNode {
  const { foreground, container } = useColors().tones[tone];
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={[styles.notice, { backgroundColor: container }]}>
      <Row accessible>
        <FirstLineIcon name={icon} size={22} color={foreground} />
        <RowContent>
          <Text variant="secondaryStrong" color={foreground}>
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </RowContent>
      </Row>
      {action && (
        <Row gap="xs" isWrapping>
          <Button {...action} variant="outline" color={foreground} isCompact style={styles.action} />
          {secondaryAction && (
            <Button {...secondaryAction} variant="plain" color={foreground} isCompact style={styles.action} />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radius.control },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
