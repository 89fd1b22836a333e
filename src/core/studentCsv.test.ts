import { readStudentTable, setColumnRole } from './csv/studentTable';
import { parseStudentCsv, readStudents } from './studentCsv';

const TUTORBIRD_HEADER =
  'First Name,Last Name,Email,Mobile Phone,Note,Status,TutorBird Family ID,Parent Contact 1 First Name,Parent Contact 1 Last Name,Parent Contact 1 Email,Parent Contact 1 Mobile Phone';

describe('known headers', () => {
  test.each([
    [
      'TutorBird',
      `${TUTORBIRD_HEADER}\nLucía,Muñoz,,,Algebra,Active,fml_1,Elena,Muñoz,elena@example.com,0901234567`,
      {
        name: 'Lucía Muñoz',
        guardianName: 'Elena Muñoz',
        phone: '0901234567',
        email: 'elena@example.com',
        notes: 'Algebra',
      },
    ],
    [
      'Google Contacts',
      'First Name,Middle Name,Last Name,Notes,E-mail 1 - Value,Phone 1 - Value\nMary,Jo,Reed,Piano,a@example.com ::: b@example.com,+34 600 00 00 00 ::: 0901234567',
      {
        name: 'Mary Jo Reed',
        phone: '+34 600 00 00 00',
        email: 'a@example.com',
        notes: 'Piano',
        otherContacts: '0901234567\nb@example.com',
      },
    ],
    [
      'Spanish',
      'Nombre;Apellidos;Teléfono;Correo\nAna;Ruiz Gil;600111222;ana@example.com',
      { name: 'Ana Ruiz Gil', phone: '600111222', email: 'ana@example.com' },
    ],
    [
      'Vietnamese',
      'Họ tên,Tên phụ huynh,Số điện thoại,Ghi chú\nNguyễn Minh,Nguyễn Thị Hường,090.123.4567,Lớp 9',
      { name: 'Nguyễn Minh', guardianName: 'Nguyễn Thị Hường', phone: '090.123.4567', notes: 'Lớp 9' },
    ],
    [
      'Japanese',
      '氏名,保護者名,電話番号\n髙橋さくら,髙橋一郎,０９０－１２３４－５６７８',
      { name: '髙橋さくら', guardianName: '髙橋一郎', phone: '090-1234-5678' },
    ],
    [
      'Korean',
      '이름,학부모,연락처\n김민준,김영희,010-1234-5678',
      { name: '김민준', guardianName: '김영희', phone: '010-1234-5678' },
    ],
  ])('a %s list is read', (_, text, expectedStudent) => {
    expect(parseStudentCsv(text)).toMatchObject({ students: [expectedStudent], unreadableRows: [] });
  });

  test.each([
    ['First Name,Last Name\nさくら,髙橋', '髙橋 さくら'],
    ['First Name,Last Name\n민준,김', '김민준'],
    ['Họ,Tên\nNguyễn Văn,Minh', 'Nguyễn Văn Minh'],
    ['Nombre;Primer apellido;Segundo apellido\nAna;Ruiz;Gil', 'Ana Ruiz Gil'],
    ['Name,Last Name\nAna Ruiz,Ruiz', 'Ana Ruiz'],
    ['First Name,Middle Name\nMary,Jo', 'Mary Jo'],
    ['Tên\nNa', 'Na'],
    ['Last Name,First Name\nReed,Theo', 'Theo Reed'],
  ])('the name in %j is %s', (text, expectedName) => {
    expect(parseStudentCsv(text).students[0].name).toBe(expectedName);
  });

  test('the more specific of two name columns is used', () => {
    expect(parseStudentCsv('Họ tên,Tên học sinh\nTrần Lan,Trần Minh').students[0].name).toBe('Trần Minh');
  });

  test("the student's own contact precedes the parent's", () => {
    const { students } = parseStudentCsv('Parent email,Name,Email\nelena@example.com,Ana,ana@example.com');

    expect(students).toMatchObject([{ email: 'ana@example.com', otherContacts: 'elena@example.com' }]);
  });

  test('an inactive student is archived', () => {
    expect(
      parseStudentCsv('Name,Status\nAna,Inactive\nBen,Active').students.map(({ isArchived }) => isArchived),
    ).toEqual([true, false]);
  });
});

describe('the way a file was saved', () => {
  const text = 'Name,Phone,Notes\nAna Ruiz,0901234567,Piano\nNguyễn Minh,,\n';

  test.each([
    ['semicolons', text.replaceAll(',', ';')],
    ['tabs', text.replaceAll(',', '\t')],
    ['upper-case headers', text.replace('Name,Phone,Notes', 'NAME,PHONE,NOTES')],
    ['spaces around cells', text.replaceAll(',', ' , ')],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['mixed line ends', text.replace('\n', '\r')],
    ['a byte order mark', `\ufeff${text}`],
    ['empty rows', `\n,,\n${text.replaceAll('\n', '\n\n,,\n')}`],
    ['a title', `Students, autumn term\n\n${text.replaceAll(',', ';')}`],
    ['a title that is a known header', `Student,,\n${text}`],
    ['a repeated header', `${text}Name,Phone,Notes\n`],
    ['a repeated header in another case', `${text}NAME,PHONE,NOTES\n`],
    ['Markdown code fences', ['```csv', text, '```'].join('\n')],
    ['a rule below the header', text.replace('\n', '\n---,---,---\n')],
    [
      'spaces around quoted cells',
      text.replace('Ana Ruiz,0901234567,Piano', ' "Ana Ruiz" , "0901234567", "Piano" '),
    ],
    ['a phone number written as a formula', text.replace('0901234567', '="0901234567"')],
    ['decomposed accents', text.normalize('NFD')],
  ])('%s changes nothing', (_, variant) => {
    expect(parseStudentCsv(variant)).toEqual(parseStudentCsv(text));
  });

  test('a space before a quote inside a cell is kept', () => {
    expect(parseStudentCsv('Name,Notes\nAna,"Said, ""yes"" twice"').students[0].notes).toBe(
      'Said, "yes" twice',
    );
  });

  test('a title above a single column is not a student', () => {
    expect(parseStudentCsv('Students, autumn term\nName\nAna').students).toMatchObject([{ name: 'Ana' }]);
  });
});

describe('cells as people fill them in', () => {
  test.each(['-', '?', 'N/A', 'NA', '#N/A', 'none', 'なし'])('%s is a missing value', (cell) => {
    const { students } = parseStudentCsv(`Name,Parent,Phone,Email,Family\nAna${`,${cell}`.repeat(4)}`);

    expect(students).toMatchObject([{ guardianName: '', phone: '', email: '', familyKey: '' }]);
  });

  test.each(['/', ' / ', ' - ', '、'])('%j separates two phone numbers', (separator) => {
    expect(parseStudentCsv(`Name,Phone\nAna,600111222${separator}600333444`).students).toMatchObject([
      { phone: '600111222', otherContacts: '600333444' },
    ]);
  });
});

describe('unreadable rows', () => {
  test.each([
    [',0901234567,', { reason: 'missingName', label: '0901234567' }],
    ['-,0901234567,', { reason: 'missingName' }],
    ['Ana,3.46E+10,', { reason: 'invalidPhone', value: '3.46E+10' }],
    ['Ana,,ana.example.com', { reason: 'invalidEmail', value: 'ana.example.com' }],
    [`${'A'.repeat(121)},,`, { reason: 'nameTooLong' }],
    ['Ruiz, Ana,0901234567,ana@example.com', { reason: 'extraCells' }],
    ['"Ana,,\nCarl,,', { reason: 'brokenQuotes' }],
  ])('%j is listed with its row number and reason', (row, expectedRow) => {
    expect(parseStudentCsv(`Name,Phone,Email\nBen,,\n\n${row}`)).toMatchObject({
      students: [{ name: 'Ben' }],
      unreadableRows: [{ rowNumber: 4, ...expectedRow }],
    });
  });
});

describe('mapping', () => {
  test('unknown headers yield no student', () => {
    expect(parseStudentCsv('Level,Kid\nB2,Ana').students).toEqual([]);
  });

  test('with unknown headers, a comma in a cell is not taken for the separator', () => {
    expect(readStudentTable('Kid;Level\nRuiz, Ana;B2').rows.map(({ cells }) => cells)).toEqual([
      ['Kid', 'Level'],
      ['Ruiz, Ana', 'B2'],
    ]);
  });

  test('a column with an unknown header can be chosen as the name', () => {
    const table = readStudentTable('Level,Kid\nB2,Ana');

    expect(readStudents(table, setColumnRole(table.detectedMapping, 1, 'name')).students).toMatchObject([
      { name: 'Ana' },
    ]);
  });

  test('a first row that holds a contact is a student', () => {
    const table = readStudentTable('Ana,0901234567\nBen,0907654321');

    expect(readStudents(table, setColumnRole(table.detectedMapping, 0, 'name')).students).toMatchObject([
      { name: 'Ana' },
      { name: 'Ben' },
    ]);
  });
});

describe('limits', () => {
  test('5,000 rows are accepted', () => {
    expect(parseStudentCsv(`Title\nName\n${'Ana\n\n'.repeat(5000)}`).students).toHaveLength(5000);
  });

  test('5,001 rows are refused', () => {
    expect(() => parseStudentCsv(`Title\nName\n${'Ana\n'.repeat(5001)}`)).toThrow('csvTooManyRows');
  });

  test.each(['', 'Name,Phone\n'])('%j is refused as empty', (text) => {
    expect(() => parseStudentCsv(text)).toThrow('csvEmpty');
  });
});
