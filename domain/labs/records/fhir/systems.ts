export const LOINC_SYSTEM = 'http://loinc.org';
/** JSON drops the zero of 5.0, so FHIR's own extension says how many decimals were printed. */
export const PRECISION_EXTENSION = 'http://hl7.org/fhir/StructureDefinition/quantity-precision';

/** The catalogue's ids, as Nadilo's exports write them. */
export const BIOMARKER_SYSTEM = 'urn:nadilo:biomarker';
/** FHIR has no field for the unit of a result in words, such as "0-2" /HPF. */
export const TEXT_UNIT_EXTENSION = 'urn:nadilo:text-result-unit';
