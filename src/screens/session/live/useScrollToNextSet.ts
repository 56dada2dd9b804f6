import { useEffect, useEffectEvent, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import { useReducedMotion } from '../../../components/ui';
import {
  selectSession,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import type { LiveSession } from '../../../types/liveSession';
import { findNextRow } from '../../../utils/session/setOrder';
import { DOUBLE_TAP_INTERVAL_MS } from './useSetAction';

const CARD_HEADER_HEIGHT = 190;
const ROW_HEIGHT = 56;
/** Leaves the edge of the card above in view. */
const TOP_MARGIN = 28;

function findNextPosition(session: LiveSession | undefined) {
  const next = session && findNextRow(session);
  return (
    next && {
      index: session.entries.indexOf(next.entry),
      rowIndex: next.entry.rows.indexOf(next.row),
    }
  );
}

function countLoggedRows(session: LiveSession | undefined): number {
  return (
    session?.entries.flatMap(({ rows }) => rows.filter((row) => row.loggedSet))
      .length ?? 0
  );
}

/** Returns list props that bring the next set into view on opening and after each logged set. */
export function useScrollToNextSet(
  sessionId: string,
  shouldScrollOnOpening: boolean
) {
  const listRef = useRef<FlatList<string>>(null);
  const listHeight = useRef(0);
  const isScrollPending = useRef(shouldScrollOnOpening);
  const isMotionReduced = useReducedMotion();

  function scrollToNextSet(
    visibleIndex: number | undefined,
    animated: boolean
  ) {
    const position = findNextPosition(
      selectSession(useLiveSessionStore.getState(), sessionId)
    );
    if (
      !position ||
      position.index >= (listRef.current?.props.data?.length ?? 0)
    )
      return;
    const rowBottom = CARD_HEADER_HEIGHT + (position.rowIndex + 1) * ROW_HEIGHT;
    const viewOffset = Math.min(TOP_MARGIN, listHeight.current - rowBottom);
    if (position.index !== visibleIndex || viewOffset < 0) {
      listRef.current?.scrollToIndex({
        index: position.index,
        viewOffset,
        animated,
      });
    }
  }
  const followLoggedSet = useEffectEvent((visibleIndex?: number) =>
    scrollToNextSet(visibleIndex, !isMotionReduced)
  );

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useLiveSessionStore.subscribe(
      (state, previousState) => {
        const previous = selectSession(previousState, sessionId);
        if (
          countLoggedRows(selectSession(state, sessionId)) <=
          countLoggedRows(previous)
        )
          return;
        // An earlier scroll would put another row under the second tap of a double tap.
        clearTimeout(timeout);
        timeout = setTimeout(
          () => followLoggedSet(findNextPosition(previous)?.index),
          DOUBLE_TAP_INTERVAL_MS
        );
      }
    );
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [sessionId]);

  function runPendingScroll() {
    if (!isScrollPending.current || listHeight.current === 0) return;
    isScrollPending.current = false;
    scrollToNextSet(0, false);
  }

  return {
    ref: listRef,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      listHeight.current = nativeEvent.layout.height;
      runPendingScroll();
    },
    onContentSizeChange: runPendingScroll,
    // The card has not been measured yet. Rendering it changes the content size.
    onScrollToIndexFailed() {
      isScrollPending.current = true;
    },
  };
}
