import i18next from 'i18next';
import './index.js';

test("each language's numbers share one format, however many counts are shown", () => {
  const { NumberFormat } = Intl;
  const built = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(language => new NumberFormat(language));
  const show = (lng, value) => i18next.t('format.number', { lng, value });
  for (let count = 1; count <= 50; count++) {
    show('en', count);
  }
  expect([show('en', 12345), show('es', 12345)]).toEqual(['12,345', '12.345']);
  expect(built).toHaveBeenCalledTimes(2);
});
