import { fillField, pickDate, tapControl, typeQuery } from './support/actions';
import { testInBrowser } from './support/testInBrowser';
import type { PageOptions } from './support/startPreview';
import { waitForVisibleText } from './support/viewport';

const ON_MARCH_5: PageOptions = { preparePage: (page) => page.clock.setFixedTime('2026-03-05T12:00:00') };

testInBrowser(
  'a lawyer sees an appeal deadline move from a Saturday to the next working day',
  async (page) => {
    await tapControl(page, 'Калькулятор');
    await fillField(page, 'Сумма', '5000');
    await pickDate(page, 'Постановление', '2026-03-02');
    await pickDate(page, 'Копия получена', '2026-03-04');

    await waitForVisibleText(page, /Обжаловать до 16 марта .+ 14 марта — нерабочий день/);
  },
  ON_MARCH_5,
);

testInBrowser(
  'a lawyer finds the last day of the limitation period for drunk driving',
  async (page) => {
    await tapControl(page, 'Калькулятор');
    await tapControl(page, 'Статья:');
    await typeQuery(page, '12.8');
    await tapControl(page, /^12\.8 ч\. 1/);
    await pickDate(page, 'Дата нарушения', '2025-05-20');

    await waitForVisibleText(page, /Последний день 20 мая 2026\D+1 год со дня нарушения/);
  },
  ON_MARCH_5,
);
