import { z } from 'zod';
import { localDateSchema } from '../../lib/fieldSchemas';
import { createNumberFieldSchema, createOptionalTextFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import type { LocalDate } from '../../lib/localDate';
import { visitSchema, type VisitValues } from './visit';

export interface VisitFormInput {
  date: LocalDate;
  isOpen: boolean;
  nights: string;
  campsiteNumber: string;
  cost: string;
  rating: number | null;
  notes: string;
}

export interface EndVisitFormInput extends Pick<VisitFormInput, 'cost' | 'rating' | 'notes'> {
  /** Null when the user does not know it. */
  departureDate: LocalDate | null;
}

type EndVisitFormOutput = Pick<VisitValues, 'cost' | 'rating' | 'notes'> &
  Pick<EndVisitFormInput, 'departureDate'>;

const { shape } = visitSchema;

export function createVisitFormSchema(decimalSeparator: string): z.ZodType<VisitValues, VisitFormInput> {
  return z.object({
    date: shape.date,
    isOpen: shape.isOpen.unwrap(),
    nights: createNumberFieldSchema(shape.nights, decimalSeparator),
    campsiteNumber: createOptionalTextFieldSchema(shape.campsiteNumber),
    cost: createNumberFieldSchema(shape.cost, decimalSeparator),
    rating: shape.rating.unwrap(),
    notes: createOptionalTextFieldSchema(shape.notes),
  });
}

export function createEndVisitFormSchema(
  decimalSeparator: string,
): z.ZodType<EndVisitFormOutput, EndVisitFormInput> {
  return z.object({
    departureDate: localDateSchema.nullable(),
    cost: createNumberFieldSchema(shape.cost, decimalSeparator),
    rating: shape.rating.unwrap(),
    notes: createOptionalTextFieldSchema(shape.notes),
  });
}

export function toVisitFormInput(visit: VisitValues, { formatInput }: Formatter): VisitFormInput {
  return {
    date: visit.date,
    isOpen: visit.isOpen,
    nights: formatInput(visit.nights),
    campsiteNumber: visit.campsiteNumber ?? '',
    cost: formatInput(visit.cost),
    rating: visit.rating,
    notes: visit.notes ?? '',
  };
}
