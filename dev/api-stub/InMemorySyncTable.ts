import {randomUUID} from 'node:crypto';

import type {SyncRequest, SyncResponse} from '../../src/api/sync';
import type {Schemas, SyncChange} from '../../src/api/types';

interface StoredRow {
  sequence: number;
  change: SyncChange;
}

/** One account's rows, with the contract of `PUT /sync` in docs/accounts.md. */
export class InMemorySyncTable {
  pageSize = 500;
  /** A change whose id is listed here is rejected. */
  readonly rejectionReasonsById = new Map<string, Schemas['RejectionReason']>();
  private rows: StoredRow[] = [];
  private datasetId = randomUUID();

  getChanges(): SyncChange[] {
    return this.rows.map(row => row.change);
  }

  /** Returns a function that restores the current rows under a new `datasetId`. */
  createBackup(): () => void {
    const {rows} = this;
    return () => {
      this.rows = rows;
      this.datasetId = randomUUID();
    };
  }

  syncChanges({cursor, changes}: SyncRequest): SyncResponse {
    const validCursor = cursor <= this.getLastSequence() ? cursor : 0;
    const missingRows = new Set(this.rows.filter(row => row.sequence > validCursor));
    const rejectedChanges: SyncResponse['rejectedChanges'] = [];
    for (const change of changes) {
      const {kind, id} = change;
      const reason = this.rejectionReasonsById.get(id);
      const storedRow = this.rows.find(row => row.change.kind === kind && row.change.id === id);
      if (reason) {
        rejectedChanges.push({kind, id, reason});
      } else if (storedRow && change.updatedAt <= storedRow.change.updatedAt) {
        missingRows.add(storedRow);
      } else {
        const sequence = this.getLastSequence() + 1;
        this.rows = [...this.rows.filter(row => row !== storedRow), {sequence, change}];
      }
    }

    const returnedRows = this.rows.filter(row => missingRows.has(row));
    const page = returnedRows.slice(0, this.pageSize);
    const hasMore = page.length < returnedRows.length;
    return {
      cursor: hasMore ? page.at(-1)!.sequence : this.getLastSequence(),
      changes: page.map(row => row.change),
      rejectedChanges,
      hasMore,
      datasetId: this.datasetId,
    };
  }

  private getLastSequence(): number {
    return this.rows.at(-1)?.sequence ?? 0;
  }
}
