import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskText } from '../../../lib/identifiers/masking.js';

const MASKED_TEXT_BY_TEXT = {
  'Receipt EAC1234567890.': 'Receipt EAC******7890.',
  'eac 123-456-7890': 'EAC******7890',
  'EAC-21-900-12345': 'EAC******2345',
  'IOE 912.345.6789': 'IOE******6789',
  'EAC/123/456/7890': 'EAC******7890',
  'eac 21/900/12345': 'EAC******2345',
  'EAC, 1234567890': 'EAC******7890',
  'MSC# 2190012345': 'MSC******2345',
  'EAC\u2013123\u2014456\u22127890': 'EAC******7890',
  'EAC\u200B12345\u00A067890': 'EAC******7890',
  'EAC12345\n67890': 'EAC******7890',
  ＥＡＣ１２３４５６７８９０: 'EAC******7890',
  'abc 123-456-7890': 'ABC******7890',
  xyz2025550123: 'XYZ******0123',
  'XYZ 219-001-2345': 'XYZ******2345',
  'CDJ 2027123456': 'CDJ******3456',
  'scan_EAC1234567890_2.pdf': 'scan_EAC******7890_2.pdf',
  noticeeac1234567890copy: 'noticeEAC******7890copy',
  NoticeABC1234567890: 'NoticeABC******7890',
  收据EAC1234567890号: '收据EAC******7890号',
  EAC1234567890WAC0987654321: 'EAC******7890WAC******4321',
  'NBC*001234567': 'NBC*******567',
  A123456789: 'A******789',
  A١٢٣٤٥٦٧٨٩: 'A******789',
  'A12345678 2 copies': 'A*****678 2 copies',
  A1234567: 'A****567',
  'A123,456,789': 'A******789',
  'A# 12/345/678': 'A# *****678',
  'a 12-345-678': 'a *****678',
  'A# 12345-6789': 'A# ******789',
  'A-Number: A123456789': 'A-Number: A******789',
  'Her A number is 12345678': 'Her A number is *****678',
  ANumberA12345678: 'ANumberA*****678',
  'A-number = 12345678': 'A-number = *****678',
  'A No. 123.456.789': 'A No. ******789',
  'USCIS# 123-456-789': 'USCIS# ******789',
  Ａ１２３４５６７８９: 'Ａ******789',
  'card_A12345678_front.jpg': 'card_A*****678_front.jpg',
  '号码123456789。': '号码******789。',
  '(123 456-789)': '(******789)',
  '123-456-789 987-654-321': '******789 ******321',
  'Room 100 123-456-789': 'Room 100 ******789',
  '123-45-6789': '***-**-****',
  'w2_123 45 6789.pdf': 'w2_***-**-****.pdf',
  'SSN is 123456789': 'SSN is ***-**-****',
  'SSN no. 123456789': 'SSN no. ***-**-****',
  'SS# 123/45/6789': 'SS# ***-**-****',
  'SSN: 123456789': 'SSN: ***-**-****',
  '👩‍💻 Jose\u0301 ﬁled – A123456789\u200B½': '👩‍💻 Jose\u0301 ﬁled – A******789\u200B½',
};

for (const [text, expected] of Object.entries(MASKED_TEXT_BY_TEXT)) {
  test(`${JSON.stringify(text)} is masked as ${JSON.stringify(expected)}`, () => {
    assert.equal(maskText(text), expected);
  });
}

const UNCHANGED_TEXTS_BY_TYPE = {
  'phone number': [
    'call 800-375-5283',
    'fax 2025550123',
    'FAX 2025550123',
    'Ana 202-555-0123',
    'Franklin 202-555-0123',
    'IRS 8008291040',
    'mom 5512345678',
    'Lin, 202-555-0123',
    'NVC 603-334-0700',
    'USCIS 800-375-5283',
    'USCIS number 1-800-375-5283',
    '(800) 375-5283',
    'Suite 100 800-375-5283',
    '+34 612 345 678',
    '+51 987654321',
    '８００－３７５－５２８３',
  ],
  date: [
    'due 2027-03-04 10:00',
    'NBC 2027-03-04 10:00',
    'NBC 03/04/2027, 12 pages',
    'MSC 03-04-2027 10 am',
    'a 03-04-2027 appointment',
    'USCIS 2027-03-04 9:00',
    'USCIS 03-04-27 10:30',
    'USCIS_2027-03-04.pdf',
    'a 2025-2026 lease',
    'Mar 12 2027 1030',
    'IMG_20270304_103045.jpg',
  ],
  amount: [
    '$1,440.00',
    '$123456789',
    '123,456,789',
    'a 12,500,000 peso deposit',
    'a 125000.00 bond',
  ],
  'form number': ['I-485', 'I-130 485 765', 'I-797_03_2027.pdf', 'I-864A 1040 1099'],
  number: [
    'a 10-digit code',
    '20529-0001',
    'Suite A 20529-0001',
    'EJ123456789US',
    '9400 1000 0000 0000 0000 00',
  ],
};

for (const [type, texts] of Object.entries(UNCHANGED_TEXTS_BY_TYPE)) {
  for (const text of texts) {
    test(`the ${type} in "${text}" is unchanged`, () => {
      assert.equal(maskText(text, { birthDates: ['1952-03-04'] }), text);
    });
  }
}
