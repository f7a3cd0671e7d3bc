import { parseDescription } from './descriptionBlocks';

describe('parseDescription', () => {
  it('drops blank lines between paragraphs', () => {
    expect(parseDescription('First.\r\n\r\nSecond.')).toEqual([
      { kind: 'paragraph', text: 'First.' },
      { kind: 'paragraph', text: 'Second.' },
    ]);
  });

  it.each(['• Java', '•Java', '- Java', '  * Java'])('reads "%s" as a bullet', (line) => {
    expect(parseDescription(line)).toEqual([{ kind: 'bullet', text: 'Java' }]);
  });

  it('reads a short line before a list as its heading', () => {
    expect(parseDescription('What you bring\n• Java')[0]).toEqual({ kind: 'heading', text: 'What you bring' });
  });

  it.each(['-20% latency', 'Apply today', 'We are hiring.\n• Java', `${'word '.repeat(10)}\n• Java`])(
    'starts %j with a paragraph',
    (description) => {
      expect(parseDescription(description)[0].kind).toBe('paragraph');
    },
  );
});
