import { BottomSheetModal, BottomSheetScrollView, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { createContext, useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "./Banner";
import { IconButton } from "./Button";
import { Column, Row } from "./layout";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./sheetParts";
import { registerOpenSheet } from "./SheetProvider";
import { Text } from "./Text";
import { durationsMs, sizes, spacing } from "./tokens";
import { useColors } from "./useColors";

const ANIMATION_CONFIG = { duration: durationsMs.transition };

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Stays visible beside the title while a long form scrolls. */
  headerAccessory?: ReactNode;
  /** Stays visible under the title. */
  notice?: ReactNode;
  /** Makes closing ask first. */
  hasUnsavedChanges?: boolean;
  /** Set it when the content has drag gestures of its own, such as a picker wheel. */
  hasOwnGestures?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  headerAccessory,
  notice,
  hasUnsavedChanges = false,
  hasOwnGestures = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;

  const requestClose = useCallback(() => {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else modalRef.current?.dismiss();
    return true;
  }, [hasUnsavedChanges]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  // The modal also reports its dismissal after an unmount, when the parent may already show another sheet.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  useEffect(() => {
    // A sheet ignores a keyboard that was already open, and would appear behind it.
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", requestClose);
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={!hasOwnGestures}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInSheetContext value>
        <BottomSheetScrollView
          role="dialog"
          aria-modal
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
        >
          <View style={{ backgroundColor }}>
            <Column gap="md" style={styles.header}>
              <Row gap="sm">
                <Text role="heading" variant="headline" style={styles.title}>
                  {title}
                </Text>
                {headerAccessory}
                <IconButton label="Close" icon="close" variant="neutral" onPress={requestClose} />
              </Row>
              {isConfirmingDiscard ? (
                <Banner
                  tone="warning"
                  title="Discard your changes?"
                  actions={[
                    { label: "Keep editing", onPress: () => setIsConfirmingDiscard(false) },
                    { label: "Discard", onPress: onClose },
                  ]}
                />
              ) : (
                notice
              )}
            </Column>
          </View>
          <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {children}
          </Column>
        </BottomSheetScrollView>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.cardPadding, paddingBottom: spacing.md },
  title: { flex: 1 },
  content: { paddingHorizontal: sizes.cardPadding },
});
