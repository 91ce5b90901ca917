import type { ReactNode } from "react";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { LocalErrorState } from "@/components/shared/state-message";

interface ErrorScreenProps {
  onRetry: () => void;
}

export function ErrorScreen({ onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <LocalErrorState onRetry={onRetry} />
      </ScreenScrollView>
    </Screen>
  );
}
