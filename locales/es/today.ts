import type { today as english } from '../en/today';
import type { Translation } from '../types';

export const today: Translation<typeof english> = {
  goodMorning: 'Buenos días',
  refresh: 'Actualizar',
  settings: 'Ajustes',
  earlier: 'Resúmenes anteriores',
  readingsSoFar: 'Mediciones hasta ahora',
  daysToGo_one: 'Falta {{count}} día',
  daysToGo_other: 'Faltan {{count}} días',
  cycle: 'Día {{day}} de tu ciclo, que puede influir un poco en estas cifras.',
  subjects: { midday: 'Tu ritmo', evening: 'El día en breve' },
  bars: {
    steps: 'Pasos por hora; en gris, lo habitual',
    sleep: 'Sueño por noche; en gris, lo habitual',
  },
  shortNames: {
    sleepMin: 'Sueño',
    hrv: 'VFC',
    restingHr: 'Pulso',
    glucose: 'Glucosa',
    steps: 'Pasos',
  },
  lead: {
    label: 'Lo más importante',
    info: 'Cada señal se compara con tus últimos 28 días, y la más alejada de su rango habitual abre el resumen. «Algo» es menos de dos desviaciones estándar de tu media, y «bastante», dos o más.\n\nHabitual significa habitual para ti; no dice nada sobre lo que es saludable. Todo se calcula en tu teléfono.',
  },
  vitality: {
    inRange: 'En rango',
    opens: 'Abre la lista de mediciones',
    info: 'La Vitalidad cuenta las señales que están en tu rango habitual: tu media de los 28 días anteriores, más o menos una desviación estándar. Una señal cuenta cuando tiene 7 días de historial y una medición del día.\n\nEl rango es estrecho, así que casi todos los días alguna señal queda fuera. No es una puntuación que superar.',
  },
  fromYesterday: {
    both: 'Los pasos y la glucosa son de ayer.',
    steps: 'Los pasos son de ayer.',
    glucose: 'La glucosa es de ayer.',
  },
  metabolic: {
    label: 'Metabolismo',
    latest: 'Glucosa en {{unit}}, {{age}}.',
    info: 'Tu última glucosa, junto al sueño, los pasos y el pulso en reposo. Una medición suelta sube y baja con las comidas, así que se muestra sin valorarla. La Vitalidad usa la media de todo el día.\n\nNo uses esta tarjeta para decidir un tratamiento: las mediciones pueden llegar con horas de retraso.',
  },
  age: {
    minutes_one: 'hace {{count}} min',
    minutes_other: 'hace {{count}} min',
    hours_one: 'hace {{count}} hora',
    hours_other: 'hace {{count}} horas',
    days_one: 'hace {{count}} día',
    days_other: 'hace {{count}} días',
  },
  sync: {
    first: 'Leyendo tus datos de salud…',
    done: 'Todo al día',
    slow: 'Tu app de salud tarda en responder. Estas son tus últimas mediciones guardadas.',
    incomplete: 'No se pudieron actualizar algunas mediciones. Estas son las últimas guardadas.',
    noAnswer: 'Tu app de salud no respondió. Vuelve a comprobarlo en un momento.',
    noAccess:
      'Nadilo no tiene acceso a tus datos de salud, así que estas mediciones no se actualizarán.',
  },
  access: {
    asked:
      'Tu app de salud no ha compartido nada reciente. Puede que esté vacía o que Nadilo no tenga permiso para leerla.',
    notAsked:
      'Deja que Nadilo lea tu app de salud para recibir tres resúmenes al día. Nunca escribe en ella.',
    denied:
      'Nadilo no tiene permiso para leer tu app de salud. Dáselo para recibir tus resúmenes. Nunca escribe en ella.',
    unavailable:
      'Nadilo no encuentra una app de salud en este teléfono. Las demás pestañas funcionan sin ella.',
    recheck: 'Volver a comprobar el acceso',
    stillEmpty: 'Sigue sin haber mediciones',
    openSettings: 'Abrir los ajustes de salud',
    appleHealth: {
      where: 'En Salud, toca tu foto, luego Apps y luego Nadilo.',
      missing: 'Salud de Apple no está disponible en este dispositivo.',
    },
    healthConnect: {
      where: 'En Health Connect, toca Permisos de aplicaciones y luego Nadilo.',
      missing: 'Instala o actualiza Health Connect y vuelve a comprobarlo.',
    },
  },
  inputs: {
    label: 'Mediciones usadas',
    yesterday: 'Ayer',
    byTime: 'Hasta las {{time}}',
    notTracked: 'Sin mediciones en cuatro semanas',
    noBaseline_one: 'Falta {{count}} día para su línea base',
    noBaseline_other: 'Faltan {{count}} días para su línea base',
    noValue: 'Sin medición',
    partial: 'Parte del día',
    none: 'No hay mediciones de este día.',
    methods: {
      sdnn: 'SDNN',
      sdnnAsleep: 'SDNN, durante el sueño',
      rmssd: 'RMSSD',
      rmssdAsleep: 'RMSSD, durante el sueño',
    },
  },
  chart: {
    band: 'Un día habitual: {{range}}',
    summary: 'Gráfico: {{name}}, día a día. Mínimo {{lowest}}, máximo {{highest}}.',
    empty: 'No hay días completos que mostrar en este periodo.',
  },
  detail: {
    label: 'Día a día',
    info: 'La banda es tu rango habitual actual: tu media de los últimos 28 días, más o menos una desviación estándar. Un día sin medición es un hueco, nunca un cero.\n\nCada dispositivo mide la VFC y el pulso en reposo a su manera, así que el gráfico muestra solo uno.',
    spans: { fourWeeks: '4 semanas', threeMonths: '3 meses', year: '1 año' },
    about: 'Qué es',
    recent: 'Últimos 7 días',
  },
  about: {
    sleepMin:
      'El tiempo que dormiste, siestas incluidas. No cuenta el rato en la cama sin dormir, y cada noche pertenece al día en que despertaste.',
    hrv: 'La variabilidad de la frecuencia cardíaca indica cuánto varía el tiempo entre latidos. Difiere mucho entre personas y suele bajar tras dormir poco o con el ejercicio intenso, el alcohol o el estrés.',
    restingHr:
      'Cuántas veces late tu corazón en reposo. Cambia despacio con la forma física, y de un día a otro con el sueño, el calor, el estrés y la enfermedad.',
    glucose:
      'La media de las mediciones de glucosa del día. Influyen las comidas, el movimiento y el sueño, y también la hora a la que mides.',
    steps:
      'El total del día según tu app de salud; los pasos que registran a la vez el teléfono y el reloj cuentan una sola vez. Durante el día se compara con tu total habitual a la misma hora.',
  },
  look: {
    title: 'Vista de 90 días',
    info: 'La media de los últimos 28 días se compara con la de los primeros 28. Un cambio es notable si llega a una desviación estándar de esos primeros días. Cada banda es tu rango habitual de los últimos 28.\n\nLa vista avanza una vez por semana, porque los cambios lentos no se notan de un día para otro.',
    counting:
      'La vista larga se abre cuando 90 días tienen alguna medición. Muestra los cambios lentos que los días sueltos ocultan.',
    refreshes: 'Se actualiza el {{date}}',
    lately: 'últimamente',
    steady: 'Estable',
    up: 'Subió desde {{from}}',
    down: 'Bajó desde {{from}}',
  },
};
