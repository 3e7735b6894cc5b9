import { saveTemplate } from '@/store/templates.thunks';

import { MemoryRepository } from '../doubles/memory.repository';
import { launch } from '../support/halls';

it("dates a template's edit after the one before, even if the clock was put back", async () => {
  const app = await launch(new MemoryRepository());
  const clock = jest.spyOn(Date, 'now').mockReturnValue(2000);
  await app.dispatch(saveTemplate({ id: 'mine', name: 'First', layers: [] }));
  clock.mockReturnValue(1000);
  await app.dispatch(saveTemplate({ id: 'mine', name: 'Second', layers: [] }));
  clock.mockRestore();

  const { templates } = await app.storage.templates.list();
  expect(templates).toMatchObject([{ name: 'Second', createdAt: 2000, updatedAt: 2001 }]);
});
