import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Row, RowContent } from "./row";
import { Text } from "./text";

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactNode {
  const { foreground, container } = useColors().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: container }]}>
      <Row accessible aria-live="polite" style={styles.summary}>
        <Icon name={icon} size={22} color={foreground} />
        <RowContent>
          <Text variant="secondaryStrong" color={foreground}>
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </RowContent>
      </Row>
      {action && <Button {...action} variant="outline" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radius.control },
  summary: { alignItems: "flex-start" },
});
