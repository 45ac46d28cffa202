import {Picker} from '@react-native-picker/picker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Select} from '..';
import {tap} from '../../../../test/setup/tap';

test('on iOS the wheel changes the value only on Done', async () => {
  const onChange = jest.fn();
  const options = [
    {value: 'travel', label: 'Travel'},
    {value: 'fuel', label: 'Fuel'},
  ];
  render(<Select label="Category" options={options} value="travel" onChange={onChange} />);
  await tap('Category: Travel');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'fuel');
  expect(onChange).not.toHaveBeenCalled();

  await tap('Done');
  expect(onChange).toHaveBeenCalledWith('fuel');
});
