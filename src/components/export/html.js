class Markup {
  constructor(text) {
    this.text = text;
  }
}

function escaped(part) {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(escaped).join('');
  if (part == null || part === false) return '';
  return String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template tag. Whatever is put into it stays text, unless this tag made it. */
export const markup = (strings, ...parts) =>
  new Markup(strings.reduce((text, string, index) => text + escaped(parts[index - 1]) + string));
