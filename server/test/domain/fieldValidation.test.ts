import { afterEach, describe, expect, it, vi } from 'vitest';

import type { JsonValue } from '../../src/domain/appraisal';
import { formatCalendarDate } from '../../src/domain/forms/fieldFormat';
import { findValueViolation, listFieldViolations } from '../../src/domain/forms/fieldValidation';
import type { TemplateField } from '../../src/domain/forms/template';
import { buildDefaultTemplate } from '../../src/templates/defaults/defaultTemplates';
import { buildCompleteFormData } from '../support/formData';
import { buildField } from '../support/testTemplate';

describe('findValueViolation', () => {
  it.each<[Partial<TemplateField>, JsonValue]>([
    [{ type: 'boolean', required: true }, false],
    [{ type: 'number', required: true }, '0'],
    [{ type: 'number', min: 1, max: 5 }, 5],
    [{ type: 'area' }, '1000000'],
    [{ type: 'date' }, '2028-02-29'],
    [{ type: 'select', options: ['A'] }, null],
  ])('accepts in a field %j the value %j', (rules, value) => {
    expect(findValueViolation(buildField('key', rules), value, 'CL')).toBeNull();
  });

  it.each<[Partial<TemplateField>, JsonValue, string]>([
    [{ required: true }, '  ', 'required'],
    [{ type: 'multi_select', options: ['A'], required: true }, [], 'required'],
    [{}, 'x'.repeat(256), 'text_too_long'],
    [{ type: 'number' }, '1.25.0', 'invalid_number'],
    [{ type: 'number', min: 1 }, '0.99', 'below_minimum'],
    [{ type: 'number', max: 5 }, '5.01', 'above_maximum'],
    [{ type: 'number', isInteger: true }, '2.5', 'not_integer'],
    [{ type: 'area' }, '0', 'not_positive'],
    [{ type: 'area', max: 2_000_000 }, '1000000.01', 'above_maximum'],
    [{ type: 'money' }, '-1', 'below_minimum'],
    [{ type: 'select', options: ['A'] }, 'B', 'invalid_option'],
    [{ type: 'date' }, '2027-02-29', 'invalid_date'],
    [{ type: 'boolean' }, 'yes', 'invalid_value'],
    [{ type: 'identifier' }, '12.345.678-9', 'invalid_identifier'],
    [{ type: 'comparables', min: 3 }, [{}], 'too_few_rows'],
  ])('refuses in a field %j case %#', (rules, value, code) => {
    expect(findValueViolation(buildField('key', rules), value, 'CL')?.code).toBe(code);
  });
});

describe('listFieldViolations', () => {
  const template = buildDefaultTemplate('house', 'CL');
  const formData = buildCompleteFormData(template, 'CL');
  const withoutRate = { ...formData, exchangeRate: null, exchangeRateDate: null };

  it('names the first incomplete row', () => {
    const buildingBlocks = [{ name: 'Garage' }];

    expect(listFieldViolations(template, { ...formData, buildingBlocks }, 'CL', null)).toEqual([
      { fieldKey: 'buildingBlocks', code: 'invalid_row', rowIndex: 0 },
    ]);
  });

  it('requires a rate when values are in UF and the back office has set none', () => {
    expect(listFieldViolations(template, withoutRate, 'CL', null)).toEqual([
      { fieldKey: 'exchangeRate', code: 'required' },
    ]);
  });

  it('requires no rate when the back office has set one', () => {
    const rate = { currencyCode: 'CLF', rate: '39000', rateDate: '2027-01-08' };

    expect(listFieldViolations(template, withoutRate, 'CL', rate)).toEqual([]);
  });

  it("requires the rate's date when the appraiser enters a rate", () => {
    expect(
      listFieldViolations(template, { ...formData, exchangeRateDate: null }, 'CL', null),
    ).toEqual([{ fieldKey: 'exchangeRateDate', code: 'required' }]);
  });
});

describe('formatCalendarDate', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each(['America/Tijuana', 'Pacific/Kiritimati'])('shows the stored day in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(formatCalendarDate('2027-01-01', 'es-MX')).toBe('1 de enero de 2027');
  });
});
