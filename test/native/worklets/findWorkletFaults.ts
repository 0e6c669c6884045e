import path from 'node:path';
import ts from 'typescript';
import {PROJECT_ROOT, resolveProjectPath} from '../support/projectFiles';
import {findWorkletEnds} from './findWorkletEnds';
import {FunctionResolver, visitNodes} from './FunctionResolver';

/** JavaScript's built-ins, and the libraries whose functions are made for the UI thread. */
const UI_THREAD_DECLARATIONS =
  /node_modules\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler))\//;

/** Their first argument runs on the JavaScript thread. */
const JS_THREAD_SCHEDULERS = ['scheduleOnRN', 'runOnJS'];

function createProgram(filePaths: string[]): ts.Program {
  const configPath = resolveProjectPath('tsconfig.json');
  const config: unknown = ts.readConfigFile(configPath, file =>
    ts.sys.readFile(file),
  ).config;
  const {options} = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_ROOT);
  return ts.createProgram(filePaths.map(resolveProjectPath), options);
}

function findWorklets(sourceFile: ts.SourceFile): ts.Node[] {
  const endOffsets = findWorkletEnds(sourceFile.fileName, sourceFile.text);
  const worklets: ts.Node[] = [];
  visitNodes(sourceFile, node => {
    if (ts.isFunctionLike(node) && endOffsets.has(node.end)) {
      worklets.push(node);
    }
  });
  return worklets;
}

function isWithin(node: ts.Node, ancestor: ts.Node): boolean {
  return ts.findAncestor(node, parent => parent === ancestor) !== undefined;
}

function getScope(node: ts.Node): ts.Node | undefined {
  return ts.findAncestor(node.parent, ts.isFunctionLike);
}

class WorkletChecker {
  private readonly checker: ts.TypeChecker;
  private readonly resolver: FunctionResolver;
  private readonly worklets: Set<ts.Node>;
  private readonly faults = new Set<string>();

  constructor(filePaths: string[]) {
    const program = createProgram(filePaths);
    const sourceFiles = program
      .getRootFileNames()
      .flatMap(fileName => program.getSourceFile(fileName) ?? []);
    this.checker = program.getTypeChecker();
    this.resolver = new FunctionResolver(this.checker, sourceFiles);
    this.worklets = new Set(sourceFiles.flatMap(findWorklets));
  }

  checkWorklets() {
    for (const worklet of this.worklets) {
      visitNodes(worklet, node => {
        if (ts.isCallExpression(node) || ts.isNewExpression(node)) {
          this.checkCall(node);
        } else if (ts.isIdentifier(node) && !ts.isPartOfTypeNode(node)) {
          this.checkCapture(node, worklet);
        }
      });
    }
    return {workletCount: this.worklets.size, faults: [...this.faults]};
  }

  private isInWorklet(node: ts.Node): boolean {
    return !!ts.findAncestor(node, ancestor => this.worklets.has(ancestor));
  }

  private checkCall(call: ts.CallExpression | ts.NewExpression): void {
    const callbacks = (call.arguments ?? []).filter(
      argument =>
        this.checker.getTypeAtLocation(argument).getCallSignatures().length > 0,
    );
    if (JS_THREAD_SCHEDULERS.includes(call.expression.getText())) {
      const targets = callbacks
        .slice(0, 1)
        .flatMap(callback => this.resolver.resolveFunctions(callback));
      if (targets.some(target => this.isInWorklet(target.parent))) {
        this.report(callbacks[0], 'is scheduled but created on the UI thread');
      }
      return;
    }
    for (const expression of [call.expression, ...callbacks]) {
      const isRunnable = this.resolver
        .resolveFunctions(expression)
        .every(
          target =>
            this.isInWorklet(target) ||
            UI_THREAD_DECLARATIONS.test(target.getSourceFile().fileName),
        );
      if (!isRunnable) {
        this.report(expression, 'is not a worklet');
      }
    }
  }

  /** A worklet copies the outer values that it uses at the moment it is defined. */
  private checkCapture(identifier: ts.Identifier, worklet: ts.Node): void {
    const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
      ? this.checker.getShorthandAssignmentValueSymbol(identifier.parent)
      : this.checker.getSymbolAtLocation(identifier);
    const declaration = symbol?.declarations?.find(
      node =>
        ts.isVariableDeclaration(node) ||
        ts.isBindingElement(node) ||
        ts.isImportSpecifier(node) ||
        (ts.isFunctionDeclaration(node) && this.worklets.has(node)),
    );
    if (
      declaration?.getSourceFile() !== worklet.getSourceFile() ||
      isWithin(declaration, worklet)
    ) {
      return;
    }
    if (
      declaration.end >= worklet.end &&
      getScope(declaration) === getScope(worklet)
    ) {
      this.report(identifier, 'is declared after the worklet that captures it');
    }
    if (ts.findAncestor(identifier, ts.isParameter)?.parent === worklet) {
      this.report(identifier, 'is not yet captured in a default parameter');
    }
  }

  private report(node: ts.Node, problem: string): void {
    const sourceFile = node.getSourceFile();
    const {line} = sourceFile.getLineAndCharacterOfPosition(node.getStart());
    const location = `${path.relative(PROJECT_ROOT, sourceFile.fileName)}:${line + 1}`;
    this.faults.add(`${location} ${node.getText()} ${problem}`);
  }
}

/**
 * Finds code that runs in a browser, where there is one thread, but throws on a phone's UI thread.
 * `filePaths` are relative to the project root.
 */
export function findWorkletFaults(filePaths: string[]) {
  return new WorkletChecker(filePaths).checkWorklets();
}
