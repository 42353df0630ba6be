import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Database } from '../database/database';
import type { Table } from '../database/table';
import type { Dependencies } from '../platform/Dependencies';
import type { RootState } from './rootReducer';

export interface ThunkContext {
  dependencies: Dependencies;
  database: Database;
  tables: readonly Table[];
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
