import { createStorage } from '@/storage';

import { MemoryRepository } from '../doubles/memory.repository';
import stored from '../fixtures/storage-format-1.json';
import { localServices } from '../support/halls';

// The fixture is what phones hold. It never changes: a new format gets a new one, and a migration.
describe('format 1', () => {
  const values = Object.entries(stored).map(([key, value]) => [
    key,
    JSON.stringify(value).padEnd(1025),
  ]);
  const storage = createStorage(
    localServices({ repository: new MemoryRepository(new Map(values)) }),
  );
  const conversationId = 'A+B+C';

  it('opens a hall whole, taking the later of two copies', async () => {
    const { hall, quotes, damagedCount } = await storage.halls.read(conversationId);
    expect(damagedCount).toBe(0);
    expect(hall).toMatchObject({
      name: 'Brunch',
      firstSeenAt: 1709640000000,
      participantIds: ['B', 'C'],
      offerAnswered: true,
      summary: { count: 2 },
    });
    expect(quotes).toEqual([
      expect.objectContaining({ id: 'quote-2', text: 'Soup is a drink\nwith a résumé' }),
      {
        id: 'quote-1',
        conversationId,
        text: 'We ride at dawn',
        speakerName: 'Sam',
        speakerContactId: 'contact-1',
        saidOn: '2024-03-05',
        createdAt: 1709640000001,
        updatedAt: 1709640000002,
        reactions: [
          {
            id: 'reaction-1',
            quoteId: 'quote-1',
            participantId: 'A-before-reinstall',
            emoji: '🔥',
            createdAt: 1709640000003,
          },
          {
            id: 'reaction-2',
            quoteId: 'quote-1',
            participantId: 'A',
            emoji: '😂',
            createdAt: 1709640000004,
          },
        ],
      },
    ]);
  });

  it('opens templates', async () => {
    const { version, ...template } = stored['template/template-1'];
    expect(await storage.templates.list()).toEqual({ templates: [template], damagedCount: 0 });
  });

  it('opens settings, drafts and the last hall used', async () => {
    expect((await storage.settingsCell().read()).value).toEqual(stored.settings.value);
    expect((await storage.draftsCell(conversationId).read()).value).toEqual(
      stored['hall/A%2BB%2BC/drafts'].value,
    );
    expect((await storage.listCell(conversationId).read()).value).toBe('Hi - Ana');
    expect((await storage.studioDraftCell().read()).value).toEqual(stored['studio-draft'].value);
    expect(await storage.lastHall.recall()).toBe(conversationId);
  });
});
