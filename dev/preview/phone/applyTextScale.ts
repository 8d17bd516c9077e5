import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** The shape of a `forwardRef` component, which both text components are. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

const scaleTextProps = (props: TextProps, textScale: number): TextProps => {
  if (props.allowFontScaling === false) {
    return props;
  }
  // A `maxFontSizeMultiplier` of 0 means no limit.
  const scale = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
};

/** Imitates the system's text size setting, which react-native-web ignores. */
export const applyTextScale = (textScale: number): void => {
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = textScale;
  });

  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const {render} = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, textScale), ref);
  }
};
