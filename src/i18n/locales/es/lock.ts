import type { Translation } from '../../translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {
  title: 'Bloqueo',
  enable: 'Bloquear Chalkbook',
  enableHint: 'Al abrir y tras un minuto en segundo plano',
  change: 'Cambiar el código',
  explanation:
    'Puedes desbloquear la app con tu huella o tu cara si las tienes configuradas en el teléfono. Con el bloqueo activo, el selector de apps no muestra nada y Android impide las capturas. Las copias exportadas no quedan protegidas.',
  enter: 'Escribe tu código',
  enterCurrent: 'Escribe tu código actual',
  create: 'Elige un código de 4 a 6 cifras',
  repeat: 'Escríbelo otra vez',
  mismatch: 'No coinciden. Empieza de nuevo.',
  wrong: 'Código incorrecto. Prueba otra vez.',
  blocked: 'Demasiados intentos. Espera {{seconds}} s.',
  digitCount: 'Cifras escritas: {{number}}',
  deleteDigit: 'Borrar la última cifra',
  useBiometrics: 'Desbloquear con huella o cara',
  prompt: 'Desbloquear Chalkbook',
  usePasscode: 'Usar el código',
  forgot: 'He olvidado el código',
  resetPrompt: 'Confirma que eres tú para crear un código nuevo',
  lostTitle: 'Crea un código nuevo',
  lostHint: 'Este teléfono ya no puede leer tu código. Tu cuaderno está intacto.',
  enabled: 'Bloqueo activado',
  disabled: 'Bloqueo desactivado',
  changed: 'Código cambiado',
  saveFailed: 'El teléfono no ha podido guardarlo. Vuelve a intentarlo.',
};
