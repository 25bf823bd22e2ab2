import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { OtpInput } from './OtpInput';

it.each(['४८१२०९', '௪௮௧௨௦௯', ' 481 209 ', '4812095'])(
  'reads "%s" as 481209',
  text => {
    const onChangeText = jest.fn();
    renderComponent(
      <OtpInput label="Code" value="" onChangeText={onChangeText} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChangeText).toHaveBeenCalledWith('481209');
  },
);
