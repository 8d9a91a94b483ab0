export type Operands = Readonly<Record<string, number>>;
type Evaluator = (operands: Operands) => number;

interface CompiledExpression {
  symbols: readonly string[];
  evaluate: Evaluator;
}

/** Matches a number, a name, or any other visible character. */
export const TOKEN_PATTERN = /\d+(?:\.\d+)?|[A-Za-z]\w*|\S/g;

type Operation = (left: number, right: number) => number;

/** From the lowest precedence to the highest. Every operator is left-associative. */
const OPERATOR_LEVELS: readonly Record<string, Operation>[] = [
  { '+': (left, right) => left + right, '-': (left, right) => left - right },
  { '*': (left, right) => left * right, '/': (left, right) => left / right },
  { '^': Math.pow },
];

const FUNCTIONS: Record<string, (...values: number[]) => number> = { min: Math.min, max: Math.max };

function parseExpression(expression: string): CompiledExpression {
  const tokens: string[] = expression.match(TOKEN_PATTERN) ?? [];
  const symbols = new Set<string>();
  const createSyntaxError = () => new SyntaxError(`Invalid expression "${expression}".`);

  function consumeToken(expectedToken: string): void {
    if (tokens.shift() !== expectedToken) throw createSyntaxError();
  }

  function parseOperation(levelIndex = 0): Evaluator {
    const operations = OPERATOR_LEVELS[levelIndex];
    if (!operations) return parseOperand();
    let evaluator = parseOperation(levelIndex + 1);
    for (;;) {
      const operation = operations[tokens[0] ?? ''];
      if (!operation) return evaluator;
      tokens.shift();
      const evaluateLeft = evaluator;
      const evaluateRight = parseOperation(levelIndex + 1);
      evaluator = (operands) => operation(evaluateLeft(operands), evaluateRight(operands));
    }
  }

  function parseArguments(): Evaluator[] {
    consumeToken('(');
    const evaluators = [parseOperation()];
    while (tokens[0] === ',') {
      tokens.shift();
      evaluators.push(parseOperation());
    }
    consumeToken(')');
    return evaluators;
  }

  function parseOperand(): Evaluator {
    const token = tokens.shift() ?? '';
    if (token === '(') {
      const evaluator = parseOperation();
      consumeToken(')');
      return evaluator;
    }
    if (/^\d/.test(token)) {
      const constant = Number(token);
      return () => constant;
    }
    const mathFunction = FUNCTIONS[token];
    if (mathFunction) {
      const evaluators = parseArguments();
      return (operands) => mathFunction(...evaluators.map((evaluate) => evaluate(operands)));
    }
    if (!/^[A-Za-z]/.test(token)) throw createSyntaxError();
    symbols.add(token);
    return (operands) => operands[token] ?? NaN;
  }

  const evaluate = parseOperation();
  if (tokens.length > 0) throw createSyntaxError();
  return { symbols: [...symbols], evaluate };
}

const compiledExpressions = new Map<string, CompiledExpression>();

/**
 * Compiles arithmetic such as `max(0, T * (V2 - V1)/100)`: unsigned numbers, symbols,
 * `+ - * / ^`, parentheses, `min` and `max`. Expressions come from the methods, never from users.
 */
export function compileExpression(expression: string): CompiledExpression {
  const compiledExpression = compiledExpressions.get(expression) ?? parseExpression(expression);
  compiledExpressions.set(expression, compiledExpression);
  return compiledExpression;
}
