import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/rules/failure';
import { newestFirst } from '@/rules/ranking';
import { counted } from '@/rules/text';
import type { Repository } from '@/services/data.repository';
import type { Quote } from '@/types/quote';

import { decodePage, EMPTY_PAGE, encodePage, isWithinSize, type Page } from './page.codec';
import { KEYS, pageNumbersIn } from './storage.keys';

export type OnProgress = (done: number, total: number) => void;

const withoutQuote = (page: Page, quoteId: string): Page => ({
  ...page,
  quotes: page.quotes.filter(({ id }) => id !== quoteId),
});

function withQuote(page: Page, quote: Quote): Page {
  const quotes = page.quotes.map((kept) => (kept.id === quote.id ? quote : kept));
  return { ...page, quotes: quotes.includes(quote) ? quotes : [...quotes, quote] };
}

/**
 * One hall's quotes, in numbered pages. Memory changes only after a write succeeds.
 * A quote that outgrows its page moves to a later one, so of two copies the later is the true one.
 */
export class QuotePages {
  /** Pages and records that could not be read. They are never written over. */
  damagedCount = 0;

  private readonly pages = new Map<number, Page>();
  private readonly pageOfQuote = new Map<string, number>();
  /** Pages that may differ on disk: their write failed, or they still hold a quote that moved. */
  private readonly unsettled = new Set<number>();
  private lastNumber = 0;

  private constructor(
    private readonly repository: Repository,
    private readonly hallId: string,
  ) {}

  static async load(repository: Repository, hallId: string): Promise<QuotePages> {
    const loaded = new QuotePages(repository, hallId);
    for (const number of pageNumbersIn(await repository.keys(), hallId)) {
      const stored = await repository.read(KEYS.page(hallId, number));
      const page = stored === null ? null : decodePage(stored, hallId);
      if (page) loaded.adopt(number, page);
      loaded.damagedCount += page ? page.damaged.length : 1;
      loaded.lastNumber = page ? number : number + 1;
    }
    return loaded;
  }

  /** Newest first. */
  all(): Quote[] {
    const quotes: Quote[] = [];
    for (const page of this.pages.values()) quotes.push(...page.quotes);
    return quotes.sort(newestFirst);
  }

  find(quoteId: string): Quote | undefined {
    const number = this.pageOfQuote.get(quoteId);
    return number === undefined
      ? undefined
      : this.page(number).quotes.find(({ id }) => id === quoteId);
  }

  /** Adds or replaces by id, writing each page that changes once. */
  async put(quotes: readonly Quote[], onProgress?: OnProgress): Promise<void> {
    const toAppend: Quote[] = [];
    const toReplace = new Map<number, Quote[]>();
    for (const quote of quotes) {
      const number = this.pageOfQuote.get(quote.id);
      if (number === undefined) toAppend.push(quote);
      else toReplace.set(number, [...(toReplace.get(number) ?? []), quote]);
    }
    if (toAppend.length > 0 && this.pageOfQuote.size + toAppend.length > LIMITS.quotesInHall) {
      throw new Refusal(`A hall holds up to ${counted(LIMITS.quotesInHall, 'quote')}`);
    }

    await this.settle();
    for (const [number, replacements] of toReplace) {
      const page = replacements.reduce(withQuote, this.page(number));
      if (isWithinSize(page)) await this.commit(number, page);
      else toAppend.push(...replacements);
    }
    await this.append(toAppend, onProgress);
  }

  async remove(quoteId: string): Promise<void> {
    await this.settle();
    const number = this.pageOfQuote.get(quoteId);
    if (number === undefined) return;
    await this.commit(number, withoutQuote(this.page(number), quoteId));
    this.pageOfQuote.delete(quoteId);
  }

  /** Makes the disk match memory, so that no stale copy can outlive the next change. */
  async settle(): Promise<void> {
    for (const number of [...this.unsettled]) await this.commit(number, this.page(number));
  }

  private async append(quotes: readonly Quote[], onProgress?: OnProgress) {
    let page = this.page(this.lastNumber);
    const commitLast = async (done: number) => {
      if (page !== this.page(this.lastNumber)) await this.commit(this.lastNumber, page);
      onProgress?.(done, quotes.length);
    };

    for (const [done, quote] of quotes.entries()) {
      let grown = withQuote(page, quote);
      if (!isWithinSize(grown)) {
        await commitLast(done);
        this.lastNumber += 1;
        grown = withQuote(EMPTY_PAGE, quote);
      }
      page = grown;
    }
    await commitLast(quotes.length);
  }

  private async commit(number: number, page: Page) {
    const key = KEYS.page(this.hallId, number);
    const isEmpty = page.quotes.length + page.damaged.length === 0;
    this.unsettled.add(number);
    await (isEmpty ? this.repository.remove(key) : this.repository.write(key, encodePage(page)));
    this.unsettled.delete(number);
    this.adopt(number, page);
  }

  private adopt(number: number, page: Page) {
    this.pages.set(number, page);
    for (const { id } of page.quotes) {
      const earlier = this.pageOfQuote.get(id) ?? number;
      if (earlier !== number) {
        this.pages.set(earlier, withoutQuote(this.page(earlier), id));
        this.unsettled.add(earlier);
      }
      this.pageOfQuote.set(id, number);
    }
  }

  private page(number: number): Page {
    return this.pages.get(number) ?? EMPTY_PAGE;
  }
}
