import { render, screen } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';
import { deviceDialogs } from '@/services/device/deviceDialogs';
import { DeviceDocumentViewer } from '@/services/device/DeviceDocumentViewer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('choosing %s in the deletion alert resolves to %s', async (buttonText, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons.find((button) => button.text === buttonText).onPress();
  });
  await expect(deviceDialogs.confirmDeletion('Delete?', 'Permanent')).resolves.toBe(expected);
});

test('the viewer shows the file on iOS and the HTML on Android', () => {
  render(<DeviceDocumentViewer uri="file:///Deck.pdf" document={{ html: '<p>Stair</p>' }} />);
  const sources = { ios: { uri: 'file:///Deck.pdf' }, android: { html: '<p>Stair</p>' } };
  expect(screen.getByLabelText('PDF preview').props.source).toEqual(sources[Platform.OS]);
});
