import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '@/test/renderPart';
import { TimeChart } from './TimeChart';

const points = [
  { date: '2026-01-01', value: 90, label: '90 mg/dL' },
  { date: '2026-06-01', value: 105, label: '105 mg/dL' },
];

test('lets a screen reader step back through the points', () => {
  renderPart(<TimeChart points={points} summary="Glucose rose" formatValue={String} />);
  const stepBack = () =>
    fireEvent(screen.getByLabelText('Glucose rose'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  stepBack();
  stepBack();
  expect(screen.getByLabelText('Glucose rose')).toHaveAccessibilityValue({
    text: 'January 1, 2026, 90 mg/dL',
  });
});

test("labels the range's bounds on the value axis", () => {
  renderPart(
    <TimeChart
      points={points}
      bands={[{ low: 70, high: 99 }]}
      summary="Glucose"
      formatValue={String}
    />,
  );
  expect(screen.getAllByText(/^(70|99)$/)).toHaveLength(2);
});
