import { TextInput } from 'react-native';

let selectedText = '';

/** The text that the native input with the focus has selected. */
export function getSelectedText() {
  return selectedText;
}

/** As on iOS: focusing drops any earlier selection, and selects all only for `selectTextOnFocus`. */
export function installFakeTextInput() {
  TextInput.prototype.focus = function () {
    selectedText = this.props.selectTextOnFocus ? this.props.value : '';
  };
  TextInput.prototype.setSelection = function (start, end) {
    selectedText = this.props.value.slice(start, end);
  };
}
