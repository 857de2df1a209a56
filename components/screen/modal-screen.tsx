import { createContext, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PrivacyCover } from "@/components/overlays/privacy-cover";
import { ToastHost } from "@/components/overlays/toast-host";
import { FailureNote } from "@/components/ui/failure-note";
import { FittedText } from "@/components/ui/fitted-text";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { Spinner } from "@/components/ui/spinner";
import { themed } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";
import { useHeight } from "@/components/ui/use-height";
import { useViewport } from "@/components/ui/viewport";
import type { Explanation } from "@/libs/errors";
import { ScreenFrame } from "./screen-frame";

/** The height of what rides on top of the keyboard. */
export const FooterHeightContext = createContext(0);

type Props = {
  title: string;
  subtitle?: ReactNode;
  left: ReactNode;
  right?: ReactNode;
  /** While a write is under way there is nothing to tap. */
  busy?: boolean;
  failure?: Explanation | null;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** For a screen that has no part to spare for a toast. */
  hidesToasts?: boolean;
  /** For a route that looks like the modal ones, and is not presented as one. */
  fullScreen?: boolean;
  children: ReactNode;
};

/** The frame of a modal route: a sheet on iOS, and the full screen elsewhere. */
export function ModalScreen({
  title,
  subtitle,
  left,
  right,
  busy = false,
  failure = null,
  footer,
  hidesToasts,
  fullScreen,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, onFooterLayout] = useHeight(0);
  const edges = {
    marginTop: Platform.OS === "ios" && !fullScreen ? 0 : top,
    marginBottom: bottom,
  };

  return (
    <>
      <ScreenFrame ground="card">
        <View style={[layout.fill, layout.column, edges]}>
          <VStack style={styles.header}>
            <HStack>
              <View style={styles.left}>{!busy && left}</View>
              <View style={layout.fill}>
                <FittedText
                  role="heading"
                  type="header"
                  room={useTitleRoom()}
                  lines={1}
                  centred
                >
                  {title}
                </FittedText>
                {subtitle}
              </View>
              <View style={styles.right}>{busy ? <Spinner /> : right}</View>
            </HStack>
            <FailureNote failure={failure} />
          </VStack>
          <View
            aria-busy={busy}
            style={[layout.fill, busy && styles.untouchable]}
          >
            <View style={layout.fill}>
              <FooterHeightContext value={footerHeight}>
                {children}
              </FooterHeightContext>
              {!hidesToasts && <ToastHost offset={SPACE.sm} />}
            </View>
            <KeyboardStickyView
              offset={{ opened: bottom }}
              onLayout={onFooterLayout}
            >
              {footer && <VStack style={styles.footer}>{footer}</VStack>}
            </KeyboardStickyView>
          </View>
        </View>
      </ScreenFrame>
      <PrivacyCover />
    </>
  );
}

const SIDE = 56;
/** The width between the header's two buttons. */
export function useTitleRoom(): number {
  return useViewport().width - (SPACE.gutter + SIDE + SPACE.lg) * 2;
}

const useStyles = themed(({ card }) => ({
  header: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: 10,
    paddingBottom: SPACE.hair,
  },
  left: { minWidth: SIDE, alignItems: "flex-start" },
  right: { minWidth: SIDE, alignItems: "flex-end" },
  untouchable: { pointerEvents: "none" },

  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: 6,
    paddingBottom: SPACE.sm,
    backgroundColor: card,
  },
}));
