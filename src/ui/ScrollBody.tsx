/** A screen's scrolling body. Its controls take a tap while the keyboard is open, and it scrolls to a new error. */
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import type { ComponentRef, ReactElement, ReactNode, RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { usePageStyle } from './page';

/** Of the errors that appear within this time, the first is the one scrolled to. */
const TOGETHER_MS = 100;

export type Scroller = ComponentRef<typeof ScrollView>;
type Box = ComponentRef<typeof View>;

const RevealContext = createContext<{ reveal(box: Box): void } | null>(null);

/** The view that takes this ref is scrolled into sight whenever it has a new message. */
export function useRevealed(
  message: string | undefined,
): RefObject<Box | null> {
  const body = useContext(RevealContext);
  const box = useRef<Box>(null);
  useEffect(() => {
    if (message && box.current) {
      body?.reveal(box.current);
    }
  }, [message, body]);
  return box;
}

type Props = {
  /** The body goes back to its top when this changes. */
  pageKey?: string;
  /** Errors are scrolled to again when this changes, and not at all while it is null. */
  errorKey?: unknown;
  children: ReactNode;
};

export function ScrollBody({
  pageKey,
  errorKey,
  children,
}: Props): ReactElement {
  const page = usePageStyle();
  const scroller = useRef<Scroller>(null);
  const content = useRef<Box>(null);
  const visibleHeight = useRef(0);
  const revealedAtMs = useRef(0);

  const reveal = useCallback((box: Box) => {
    if (content.current && Date.now() - revealedAtMs.current > TOGETHER_MS) {
      revealedAtMs.current = Date.now();
      box.measureLayout(content.current, (_x, y, _width, height) =>
        scroller.current?.scrollTo({
          y: Math.max(0, y - Math.max(0, visibleHeight.current - height) / 2),
          animated: false,
        }),
      );
    }
  }, []);
  const body = useMemo(
    () => (errorKey === null ? null : { reveal }),
    [errorKey, reveal],
  );
  useEffect(() => {
    if (Date.now() - revealedAtMs.current > TOGETHER_MS) {
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  }, [pageKey]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        (visibleHeight.current = nativeEvent.layout.height)
      }
      contentContainerStyle={styles.fill}
    >
      <View
        ref={content}
        collapsable={false}
        style={[page, styles.fill, styles.body]}
      >
        <RevealContext value={body}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  body: { gap: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
