import {
  addCalendarDays,
  compileForm,
  compileStepForm,
  evaluateForm,
  type FileRef,
  type FormField,
  type FormValues,
  type ServiceVersion,
} from '@arzi/domain';
import { createSamplePerson, pickItem } from './samplePeople';

interface SampleOptions {
  today: string;
  /** Selects the person and the answers. Even indexes go to Haveli, odd ones to Mulshi. */
  index: number;
}

function getAgeInDays(serviceId: string, index: number): number {
  switch (serviceId) {
    case 'mh-birth':
      return 9 + ((index * 3) % 40);
    case 'mh-senior':
    case 'mh-death':
      return (62 + ((index * 5) % 24)) * 365 + index;
    case 'tn-graduate':
      return 18 * 365 + index;
    default:
      return (31 + ((index * 7) % 25)) * 365 + index;
  }
}

/** Answers by field key, shared by every sample service and step. */
function createAnswers(
  serviceId: string,
  { today, index }: SampleOptions,
): FormValues {
  const { surname, ...person } = createSamplePerson(serviceId, index);
  const income = 84_000 + ((index * 13) % 20) * 6000;
  const mobile = `+9190000${String(10_000 + index).slice(-5)}`;
  return {
    ...person,
    mobile,
    siteContact: mobile,
    email: `${surname.toLowerCase()}${index}@example.test`,
    childName: person.fullName,
    deceasedName: person.fullName,
    dateOfBirth: addCalendarDays(today, -getAgeInDays(serviceId, index)),
    dateOfDeath: addCalendarDays(today, -pickItem([6, 12, 35], index)),
    placeOfBirth: `Rural Hospital, ${person.village}`,
    placeOfDeath: `Rural Hospital, ${person.village}`,
    income,
    assessedIncome: income,
    farmIncome: income - 24_000,
    landAcres: pickItem([2.5, 1, 4], index),
    employer: 'Sahyadri Auto Parts',
    family: [
      { name: person.motherName, relation: 'parent', age: 74 + (index % 9) },
      { name: `Om ${surname}`, relation: 'child', age: 4 + (index % 8) },
    ],
    occupation: pickItem(['Teacher', 'Farmer', 'Driver'], index),
    residenceYears: 16 + (index % 14),
    caste: pickItem(['Mahar', 'Mahadeo Koli', 'Mali'], index),
    course: pickItem(['B.E. Civil Engineering', 'B.Sc. Nursing'], index),
    businessName: `${surname} ${pickItem(['General Stores', 'Family Restaurant', 'Motor Works'], index)}`,
    workers: pickItem([12, 3, 6, 24, 2], index),
    buildingName: `${surname} ${pickItem(['Residency', 'Plaza', 'Industries'], index)}`,
    floorArea: 240 + (index % 12) * 85,
    propertyNumber: `PT-${204_100 + index}`,
    visitDate: addCalendarDays(today, index % 7),
    adults: 2 + (index % 3),
    children: (index + 1) % 3,
    registerEntry: `${today.slice(0, 4)}/${410 + index}`,
    findings: 'Checked in person. The details match the documents.',
    proposedDate: addCalendarDays(today, 2),
    inspectionDate: addCalendarDays(today, 3),
    taxDues: 0,
    meterNumber: `WM-${73_000 + index}`,
  };
}

function fillFields(
  fields: FormField[],
  serviceId: string,
  options: SampleOptions & { file?: FileRef },
): FormValues {
  const answers = createAnswers(serviceId, options);
  function getAnswer(field: FormField): unknown {
    switch (field.type) {
      case 'file':
        return options.file;
      case 'checkbox':
        return true;
      case 'select':
        return (
          answers[field.key] ?? pickItem(field.options ?? [], options.index)
        );
      default:
        return answers[field.key];
    }
  }
  return Object.fromEntries(fields.map(field => [field.key, getAnswer(field)]));
}

/** Valid, normalised answers to a sample service's form, with `file` in every file field. */
export function createSampleValues(
  serviceVersion: ServiceVersion,
  options: SampleOptions & { file: FileRef },
): FormValues {
  const form = compileForm(serviceVersion);
  const values = fillFields(form.fields, serviceVersion.serviceId, options);
  return evaluateForm(form, values, options).normalizedValues;
}

export function createSampleStepValues(
  serviceVersion: ServiceVersion,
  stepId: string,
  options: SampleOptions,
): FormValues {
  const { fields } = compileStepForm(serviceVersion, stepId);
  return fillFields(fields, serviceVersion.serviceId, options);
}
