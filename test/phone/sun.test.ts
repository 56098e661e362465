import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { createUser, expectText, pressControl, selectMenuItem, server } from './support/app';
import { launchEditor } from './support/editor';

test("the platform's date picker sets the day of the sun study", async () => {
  const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const user = await createUser();
  const mapContext = { origin: { lat: 69.65, lon: 18.96 }, radius: 100 };
  const { sceneId } = await server.seedScene(user, { name: 'Tromsø', mapContext });
  await launchEditor(user, sceneId);
  await selectMenuItem('Scene menu', 'Sun study');
  await pressControl(/^Date, /);

  const picker = openAndroidPicker.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, new Date(2027, 5, 10, 0, 30)));

  await expectText('10 Jun 2027');
  await expectText('The sun is up all day');
});
