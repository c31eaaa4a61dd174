import { createStore, type StoreApi } from 'zustand';

import type { ApiErrorCode, NewVerification } from '@/api';
import type { PrivateFiles } from '@/device/privateFiles';
import { decryptFile, encryptFile, openEncryptedStore, type EncryptedStore } from '@/storage';

import type { LocalFile } from './localFiles';

/** A stored format: later releases must be able to read it. */
export interface QueueItem {
  readonly formatVersion: 1;
  readonly request: NewVerification;
  readonly files: readonly Omit<LocalFile, 'bytes'>[];
  /** Why the server refused the record. It is not sent again until the user corrects it. */
  readonly rejectionCode?: ApiErrorCode;
}

/**
 * One user's verifications that the server has not confirmed, encrypted on this phone.
 *
 * Files are written before their item and deleted after it, so a kill at any point leaves either a
 * complete item or only unused files.
 */
export class VerificationQueue {
  /** The items, newest first. */
  readonly items: StoreApi<readonly QueueItem[]>;
  private readonly storage: EncryptedStore;
  private readonly filePrefix: string;

  constructor(
    readonly userId: string,
    readonly privateFiles: PrivateFiles
  ) {
    this.storage = openEncryptedStore(`queue/${userId}`);
    this.filePrefix = `queue.${userId}.`;
    this.items = createStore(() => this.readItems());
  }

  findItem(id: string): QueueItem | undefined {
    return this.items.getState().find(({ request }) => request.id === id);
  }

  /** Adds a record, or replaces the one that has its ID. */
  async saveItem(request: NewVerification, files: readonly LocalFile[]): Promise<void> {
    const storedFileNames = this.listUsedFileNames();
    for (const { sha256, bytes } of files) {
      const name = this.formatFileName(request.id, sha256);
      if (!storedFileNames.includes(name)) {
        await this.privateFiles.writeFile(name, await encryptFile(bytes));
      }
    }
    this.writeItem({
      formatVersion: 1,
      request,
      files: files.map(({ kind, sha256 }) => ({ kind, sha256 })),
    });
  }

  rejectItem(item: QueueItem, rejectionCode: ApiErrorCode): void {
    this.writeItem({ ...item, rejectionCode });
  }

  async deleteItem(id: string): Promise<void> {
    this.storage.removeItem(id);
    this.items.setState(this.readItems(), true);
    await this.deleteUnusedFiles(id);
  }

  /** Returns the item's files. One that is lost or altered is left out, and the server reports it. */
  async readFiles({ request, files }: QueueItem): Promise<LocalFile[]> {
    const results = await Promise.allSettled(
      files.map(async (file) => {
        const encrypted = await this.privateFiles.readFile(
          this.formatFileName(request.id, file.sha256)
        );
        return { ...file, bytes: await decryptFile(encrypted) };
      })
    );
    return results.filter((result) => result.status === 'fulfilled').map(({ value }) => value);
  }

  /** Deletes the files that no item refers to: those of record `id`, or by default all of them. */
  async deleteUnusedFiles(id = ''): Promise<void> {
    const names = await this.privateFiles.listFileNames();
    const usedNames = this.listUsedFileNames();
    for (const name of names) {
      if (name.startsWith(this.filePrefix + id) && !usedNames.includes(name)) {
        await this.privateFiles.deleteFile(name);
      }
    }
  }

  private formatFileName(id: string, sha256: string): string {
    return `${this.filePrefix}${id}.${sha256}`;
  }

  private listUsedFileNames(): string[] {
    return this.items
      .getState()
      .flatMap(({ request, files }) =>
        files.map(({ sha256 }) => this.formatFileName(request.id, sha256))
      );
  }

  private writeItem(item: QueueItem): void {
    this.storage.setItem(item.request.id, JSON.stringify(item));
    this.items.setState(this.readItems(), true);
  }

  private readItems(): readonly QueueItem[] {
    return this.storage
      .listKeys()
      .flatMap((id) => this.readItem(id) ?? [])
      .sort((a, b) => Date.parse(b.request.captured_at) - Date.parse(a.request.captured_at));
  }

  private readItem(id: string): QueueItem | null {
    try {
      return JSON.parse(this.storage.getItem(id) ?? 'null') as QueueItem | null;
    } catch {
      // A backup from another phone brings items without their key. They must not block the rest.
      return null;
    }
  }
}
