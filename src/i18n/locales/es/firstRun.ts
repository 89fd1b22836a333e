import type { Translation } from '../../translation';
import type * as en from '../en/firstRun';

export const firstRun: Translation<typeof en.firstRun> = {
  welcome: 'Te damos la bienvenida a Chalkbook',
  tagline: 'Clases, asistencia y cobros. Sin registrarte: todo se queda en tu teléfono.',
  language: 'Idioma',
  businessTitle: 'Ponle nombre a tu cuaderno',
  businessHint: 'Podrás cambiar estos datos en Ajustes.',
  businessName: 'Nombre del negocio',
  businessNameHint: 'También vale tu nombre. Las familias lo verán en las notas de cobro.',
  currency: 'Moneda',
  start: 'Empezar',
  defaultBillingPolicy:
    'Por favor, realiza el pago antes del vencimiento indicado. Los bonos pueden usarse hasta su caducidad. Lo pagado de más se descuenta del siguiente cobro.',
  defaultDiaryPolicy:
    'Si no puedes venir, avísame con antelación y buscaremos otro día para recuperar la clase. Las faltas sin avisar se cobran. Las clases que yo cancele, no.',
  currencies: {
    EUR: 'Euro',
    USD: 'Dólar estadounidense',
    GBP: 'Libra esterlina',
    VND: 'Dong vietnamita',
    JPY: 'Yen japonés',
    KRW: 'Won surcoreano',
    MXN: 'Peso mexicano',
    ARS: 'Peso argentino',
    CLP: 'Peso chileno',
    COP: 'Peso colombiano',
    PEN: 'Sol peruano',
    CAD: 'Dólar canadiense',
    AUD: 'Dólar australiano',
  },
  more: {
    teaching: 'Enseñanza',
    money: 'Dinero',
    notebook: 'Cuaderno',
    Classes: {
      title: 'Grupos',
      detail: 'Horarios, precios y alumnos',
    },
    Absences: {
      title: 'Faltas y recuperaciones',
      detail: 'A quién le debes una clase',
    },
    Planner: {
      title: 'Planificador',
      detail: 'Planes de clase y avisos',
    },
    Teachers: {
      title: 'Profesores',
      detail: 'Contacto, clases y remuneración',
    },
    DaysOff: {
      title: 'Días libres',
      detail: 'Festivos y vacaciones',
    },
    PackageTemplates: {
      title: 'Bonos',
      detail: 'Los bonos que vendes',
    },
    Expenses: {
      title: 'Gastos',
      detail: 'Costes y recibos',
    },
    Statistics: {
      title: 'Estadísticas',
      detail: 'Ingresos, clases y asistencia',
    },
    CsvExports: {
      title: 'Exportar para la gestoría',
      detail: 'Tus datos en hojas de cálculo',
    },
    Backups: {
      detail: 'Guarda una copia fuera del teléfono',
    },
    Settings: {
      detail: 'Tu marca, normas, idioma y bloqueo',
    },
  },
};
