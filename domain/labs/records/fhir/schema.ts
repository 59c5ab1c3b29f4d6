import { z } from 'zod';

/** Exports write null for a missing field, which FHIR itself forbids. */
const optional = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> =>
  z.preprocess((value) => value ?? undefined, schema.optional()).optional();

/** Some fields hold one item in DSTU2 and a list in R4. */
const list = <Schema extends z.ZodType>(item: Schema): z.ZodType<z.output<Schema>[]> =>
  z.preprocess((value) => [value ?? []].flat(), z.array(item)).prefault([]);

const text = optional(z.union([z.string(), z.number().transform(String)]));

const coding = z.object({ system: text, code: text, display: text });
const concept = z.preprocess(
  (value) => (typeof value === 'string' ? { text: value } : value),
  z.object({ text, coding: list(coding) }),
);
const reference = z.object({ reference: text, display: text });
const period = z.object({ start: text, end: text });
const extensions = list(z.object({ url: text, valueString: text, valueInteger: text }));

const quantity = z.object({
  value: text,
  _value: optional(z.object({ extension: extensions })),
  comparator: text,
  unit: text,
  code: text,
});
const span = z.object({ low: optional(quantity), high: optional(quantity) });

const measurement = z.object({
  code: optional(concept),
  extension: extensions,
  valueQuantity: optional(quantity),
  valueInteger: text,
  valueString: text,
  valueCodeableConcept: optional(concept),
  valueRange: optional(span),
  valueRatio: optional(
    z.object({ numerator: optional(quantity), denominator: optional(quantity) }),
  ),
  referenceRange: list(span.extend({ text, type: optional(concept), meaning: optional(concept) })),
});

/** The fields that are read from an Observation, DiagnosticReport or Specimen, in R4 or DSTU2. */
export const resourceSchema = measurement.extend({
  resourceType: z.enum(['Observation', 'DiagnosticReport', 'Specimen']),
  id: text,
  status: text,
  category: list(concept),
  component: list(measurement),
  effectiveDateTime: text,
  effectiveInstant: text,
  effectivePeriod: optional(period),
  issued: text,
  specimen: list(reference),
  result: list(reference),
  hasMember: list(reference),
  related: list(z.object({ type: text, target: optional(reference) })),
  type: optional(concept),
  collection: optional(z.object({ collectedDateTime: text, collectedPeriod: optional(period) })),
});

export type Concept = z.output<typeof concept>;
export type Quantity = z.output<typeof quantity>;
export type Reference = z.output<typeof reference>;
/** An Observation, or one of its components. */
export type Measurement = z.output<typeof measurement>;
export type Resource = z.output<typeof resourceSchema>;
