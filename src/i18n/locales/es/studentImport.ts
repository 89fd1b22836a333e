import type { Translation } from '../../translation';
import type * as en from '../en/studentImport';

export const studentImport: Translation<typeof en.studentImport> = {
  title: 'Importar alumnos',
  intro: {
    title: 'Trae tu lista de alumnos',
    hint: 'Elige un archivo CSV de Excel, Hojas de cálculo de Google, Contactos de Google, TutorBird o My Music Staff. Lo revisarás antes de añadir a nadie.',
    limits: 'Guardado como «CSV UTF-8», hasta 5 MB o 5000 filas.',
  },
  chooseFile: 'Elegir un archivo',
  chooseOtherFile: 'Elegir otro archivo',
  columns: {
    title: 'Columnas',
    change: 'Cambiar columnas',
    summary: 'Columnas usadas: {{used}} de {{total}}',
    unnamed: 'Columna {{number}}',
    hasHeader: 'La lista tiene fila de encabezados',
    skipped: 'No importar',
    nameMissing: 'Elige la columna con los nombres de los alumnos.',
  },
  roles: {
    name: 'Nombre completo',
    firstName: 'Nombre',
    middleName: 'Segundo nombre',
    lastName: 'Apellidos',
    leadingLastName: 'Apellidos, delante',
    guardianName: 'Nombre del familiar',
    guardianLastName: 'Apellidos del familiar',
    phone: 'Teléfono',
    guardianPhone: 'Teléfono del familiar',
    email: 'Correo',
    guardianEmail: 'Correo del familiar',
    notes: 'Notas',
    status: 'Estado',
    familyId: 'Número de familia',
    familyName: 'Familia',
  },
  tabs: {
    new: 'Nuevos ({{number}})',
    duplicates: 'Duplicados ({{number}})',
    unreadable: 'Ilegibles ({{number}})',
  },
  empty: {
    new: 'No hay nadie nuevo en este archivo.',
    duplicates: 'No hay duplicados.',
    unreadable: 'Se han leído todas las filas.',
  },
  sibling: 'Hermanos',
  duplicateReasons: {
    stored: 'Ya está en tu cuaderno',
    repeated: 'Repetido en este archivo',
  },
  rowNumber: 'Fila {{number}}',
  reasons: {
    missingName: 'No tiene nombre.',
    invalidPhone: '«{{value}}» no es un teléfono.',
    invalidEmail: '«{{value}}» no es un correo.',
    nameTooLong: 'Un nombre supera los 120 caracteres.',
    textTooLong: 'Las notas superan los 10.000 caracteres.',
    extraCells: 'Tiene más celdas que encabezados.',
    brokenQuotes: 'Hay unas comillas sin cerrar, así que pueden faltar también las filas siguientes.',
  },
  unreadableWarning_one: '{{count}} fila no se puede leer y se omitirá.',
  unreadableWarning_other: '{{count}} filas no se pueden leer y se omitirán.',
  submit_one: 'Importar {{count}} alumno',
  submit_other: 'Importar {{count}} alumnos',
  imported_one: '{{count}} alumno importado',
  imported_other: '{{count}} alumnos importados',
};

export const studentImportErrors: Translation<typeof en.studentImportErrors> = {
  csvFileTooLarge: 'El archivo supera los 5 MB. Divide la lista en archivos más pequeños.',
  csvTooManyRows: 'El archivo tiene más de 5000 filas. Divide la lista en archivos más pequeños.',
  csvNotUtf8:
    'No es un archivo CSV en UTF-8. En Excel, elige Archivo, Guardar como y «CSV UTF-8», y selecciona ese archivo.',
  csvEmpty: 'El archivo no contiene alumnos.',
  csvReadFailed: 'No se ha podido abrir el archivo. Guarda una copia en el teléfono y vuelve a intentarlo.',
};

export const studentImportConsequences: Translation<typeof en.studentImportConsequences> = {};
