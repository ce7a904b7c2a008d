import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { Draft } from '@domain/draft/draft';
import type { Sport } from '@domain/generated/api';
import { participantSchema, sportSchema } from '../games/recordSchema';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore, type RecordsById } from '../sync/recordStore';

/** The squad, the run or the previous game from which a draft was opened. It is empty for one opened from Home. */
interface DraftOrigin {
  squadId?: string;
  runId?: string;
  previousGameId?: string;
}

const optionsSchema = v.object({
  mode: v.picklist(['live', 'finished']),
  /** Undefined while the squad is the preselected one. `runId` is undefined while the run is. */
  selection: v.optional(
    v.object({ squadId: v.nullable(v.string()), squadName: v.nullable(v.string()), runId: v.nullish(v.string()) }),
  ),
  rules: v.object({ targetScore: v.string(), winByTwo: v.boolean() }),
  result: v.object({ scoreA: v.string(), scoreB: v.string(), startedAt: v.pipe(v.string(), v.toDate()) }),
});

/** The options step as the host left it. Its text is not validated yet. */
export type StoredOptions = v.InferOutput<typeof optionsSchema>;

export interface StoredDraft {
  origin: DraftOrigin;
  sport: Sport;
  draft: Draft;
  /** Undefined for the game after `previousGameId`, and in a record from an earlier version of the app. */
  options?: StoredOptions;
}

/** The drafts that were neither started nor discarded, one for each origin. They exist only on this phone. */
export interface GameDraftStore {
  records: StoreApi<RecordsById<StoredDraft>>;
  findDraft: (origin: DraftOrigin) => StoredDraft | undefined;
  saveDraft: (storedDraft: StoredDraft) => Promise<void>;
  deleteDraft: (origin: DraftOrigin) => Promise<void>;
}

const idSchema = v.optional(v.string());
const groupSchema = v.array(participantSchema);

const storedDraftSchema = v.object({
  origin: v.object({ squadId: idSchema, runId: idSchema, previousGameId: idSchema }),
  sport: sportSchema,
  draft: v.object({ A: groupSchema, B: groupSchema, playerQueue: groupSchema }),
  options: v.optional(optionsSchema),
});

function getRecordId({ squadId, runId, previousGameId }: DraftOrigin): string {
  return previousGameId ?? runId ?? squadId ?? 'default';
}

export async function openGameDraftStore(context: SessionContext): Promise<GameDraftStore> {
  const { store, saveRecord, deleteRecord } = await openRecordStore<StoredDraft>(context, {
    keyPrefix: 'gameDraft:',
    version: 1,
    parseRecord: value => v.parse(storedDraftSchema, value),
  });
  return {
    records: store,
    findDraft: origin => store.getState()[getRecordId(origin)],
    saveDraft: storedDraft => saveRecord(getRecordId(storedDraft.origin), storedDraft),
    deleteDraft: origin => deleteRecord(getRecordId(origin)),
  };
}
