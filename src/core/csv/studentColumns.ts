import { normalizeSearchText } from '../search';

export const COLUMN_ROLES = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'leadingLastName',
  'guardianName',
  'guardianLastName',
  'phone',
  'guardianPhone',
  'email',
  'guardianEmail',
  'notes',
  'status',
  'familyId',
  'familyName',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Known headers, separated by `|`, most specific first. */
const HEADERS: Record<ColumnRole, string> = {
  name: 'student name|student|pupil|child|child name|full name|nombre del alumno|alumno|alumna|alumno/a|estudiante|nombre completo|nombre y apellidos|apellidos y nombre|tên học sinh|họ tên học sinh|họ và tên học sinh|học sinh|học viên|họ tên|họ và tên|生徒名|生徒氏名|生徒|氏名|お名前|학생 이름|학생명|학생|성명',
  // Without a last name column, these hold the whole name.
  firstName: 'student first name|first name|given name|forename|name|nombre|nombres|tên|名|名前|이름',
  middleName: 'middle name|additional name|tên đệm',
  lastName:
    'student last name|last name|surname|family name|apellidos|apellido|primer apellido|apellido 1|apellido paterno|姓|名字|성',
  leadingLastName: 'họ|họ đệm|họ lót|họ và tên đệm',
  guardianName:
    'parent contact 1 first name|parent first name|parent name|parent’s name|guardian name|parent or guardian|parent/guardian|parent|guardian|padre, madre o tutor|padre/madre|nombre del tutor|tutor legal|tutor|madre|padre|tên phụ huynh|họ tên phụ huynh|phụ huynh|保護者名|保護者氏名|保護者|학부모 이름|학부모|보호자',
  guardianLastName: 'parent contact 1 last name|parent last name',
  phone:
    'mobile phone|mobile|cell phone|phone|phone number|telephone|tel|home phone|phone 1 - value|phone 2 - value|phone 2|teléfono|teléfono 2|tlf|tfno|móvil|celular|số điện thoại|điện thoại|sđt|電話番号|電話|携帯電話|携帯番号|連絡先|연락처|전화번호|휴대폰|핸드폰',
  guardianPhone:
    'parent contact 1 mobile phone|parent contact 1 home phone|parent contact 2 mobile phone|parent phone|guardian phone|teléfono del tutor|sđt phụ huynh|số điện thoại phụ huynh|保護者電話番号|保護者連絡先|학부모 연락처|보호자 연락처',
  email:
    'email|email address|e-mail 1 - value|e-mail 2 - value|correo|correo electrónico|メールアドレス|メール|이메일',
  guardianEmail:
    'parent contact 1 email|parent contact 2 email|parent email|guardian email|correo del tutor|email phụ huynh|保護者メールアドレス|학부모 이메일',
  notes: 'notes|note|comments|notas|observaciones|comentarios|ghi chú|メモ|備考|메모|비고',
  status: 'status|estado|trạng thái|状態|상태',
  familyId:
    'tutorbird family id|my music staff family id|family id|family number|número de familia|mã gia đình|家族番号|가족 번호',
  familyName: 'family|familia|gia đình|家族|가족',
};

/** These continue the last name instead of competing with its column. */
const SECOND_LAST_NAME_HEADERS = 'segundo apellido|apellido 2|apellido materno';

const MULTI_COLUMN_ROLES: readonly ColumnRole[] = [
  'phone',
  'guardianPhone',
  'email',
  'guardianEmail',
  'notes',
];

const ARCHIVED_STATUSES =
  'inactive|archived|former|inactivo|inactiva|archivado|baja|đã nghỉ|đã lưu trữ|退会|アーカイブ済み|퇴원|보관됨';

/** Ignores case, accents, spaces and punctuation. */
function toLookupKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s_.,:*/'"()-]/g, '');
}

const KNOWN_HEADERS = new Map(
  COLUMN_ROLES.flatMap((role) =>
    HEADERS[role].split('|').map((header, rank) => [toLookupKey(header), { role, rank }] as const),
  ),
);
const SECOND_LAST_NAME_KEYS = new Set(SECOND_LAST_NAME_HEADERS.split('|').map(toLookupKey));
const ARCHIVED_STATUS_KEYS = new Set(ARCHIVED_STATUSES.split('|').map(toLookupKey));

export function isArchivedStatus(text: string): boolean {
  return ARCHIVED_STATUS_KEYS.has(toLookupKey(text));
}

export function hasNameColumn(roles: readonly (ColumnRole | null)[]): boolean {
  return roles.some(
    (role) => role === 'name' || role === 'firstName' || role === 'lastName' || role === 'leadingLastName',
  );
}

/** Returns the role of each column, or null if its header is unknown or a more specific one has that role. */
export function detectColumnRoles(headers: readonly string[]): (ColumnRole | null)[] {
  const keys = headers.map(toLookupKey);
  const matches = keys.map((key) => KNOWN_HEADERS.get(key));
  const bestMatches = new Map<ColumnRole, { index: number; rank: number }>();
  matches.forEach((match, index) => {
    if (match && match.rank < (bestMatches.get(match.role)?.rank ?? Infinity))
      bestMatches.set(match.role, { index, rank: match.rank });
  });
  const isNameSplit = (['name', 'middleName', 'lastName', 'leadingLastName'] as const).some((role) =>
    bestMatches.has(role),
  );

  return keys.map((key, index) => {
    const match = matches[index];
    if (!match) return SECOND_LAST_NAME_KEYS.has(key) ? 'lastName' : null;
    if (!MULTI_COLUMN_ROLES.includes(match.role) && bestMatches.get(match.role)?.index !== index) return null;
    return match.role === 'firstName' && !isNameSplit ? 'name' : match.role;
  });
}
