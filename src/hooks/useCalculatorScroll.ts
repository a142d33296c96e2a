import { useIsFocused } from '@react-navigation/native';
import { createRef, useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { TextInput, type HostInstance, type ScrollView, type View } from 'react-native';

import type { FieldName } from '../services/calculator/calculatorForm';
import type { Submission } from './useCalculator';
import { useReducedMotion } from './useReducedMotion';

/** Leaves room for a field's label at 200% text size. */
const FIELD_TOP_MARGIN = 48;

export type FieldRefs = Record<FieldName, RefObject<TextInput | null>>;

interface CalculatorRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For a view that wraps the whole content of the scroll view. */
  contentRef: RefObject<View | null>;
  resultRef: RefObject<View | null>;
  fieldRefs: FieldRefs;
}

/**
 * Scrolls to the focused field when the keyboard opens, and to the result or the first invalid
 * field after a submission.
 */
export function useCalculatorScroll(
  submission: Submission | null,
  isKeyboardVisible: boolean,
): CalculatorRefs {
  const isScreenFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const resultRef = useRef<View>(null);
  const [fieldRefs] = useState<FieldRefs>(() => ({
    latitude: createRef(),
    longitude: createRef(),
    altitude: createRef(),
    date: createRef(),
  }));

  const scrollToView = useCallback(
    (view: Pick<HostInstance, 'measureLayout'> | null, topMargin: number) => {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - topMargin, animated: !isMotionReduced }),
      );
    },
    [isMotionReduced],
  );

  useEffect(() => {
    if (!submission) return;
    const { firstInvalidField } = submission;
    if (firstInvalidField) scrollToView(fieldRefs[firstInvalidField].current, FIELD_TOP_MARGIN);
    else scrollToView(resultRef.current, 0);
  }, [submission, fieldRefs, scrollToView]);

  useEffect(() => {
    if (!isKeyboardVisible || !isScreenFocused) return;
    scrollToView(TextInput.State.currentlyFocusedInput(), FIELD_TOP_MARGIN);
  }, [isKeyboardVisible, isScreenFocused, scrollToView]);

  return { scrollViewRef, contentRef, resultRef, fieldRefs };
}
