import ts from 'typescript';

export function visitNodes(root: ts.Node, visit: (node: ts.Node) => void) {
  visit(root);
  root.forEachChild(child => visitNodes(child, visit));
}

/** Follows an expression to the declarations of the functions that it can hold. */
export class FunctionResolver {
  private readonly checker: ts.TypeChecker;
  /** For a parameter or a typed property, every expression that is given to it. */
  private readonly valuesByDeclaration = new Map<ts.Node, ts.Node[]>();

  constructor(checker: ts.TypeChecker, sourceFiles: ts.SourceFile[]) {
    this.checker = checker;
    for (const sourceFile of sourceFiles) {
      visitNodes(sourceFile, node => this.indexValues(node));
    }
  }

  resolveFunctions(node: ts.Node, visited = new Set<ts.Node>()): ts.Node[] {
    if (visited.has(node)) {
      return [];
    }
    visited.add(node);
    const sources = this.getSources(node);
    return sources.length === 0
      ? [node]
      : sources.flatMap(source => this.resolveFunctions(source, visited));
  }

  private getSources(node: ts.Node): readonly ts.Node[] {
    if (ts.isIdentifier(node) || ts.isPropertyAccessExpression(node)) {
      return this.getDeclarations(this.checker.getSymbolAtLocation(node));
    }
    if (ts.isShorthandPropertyAssignment(node)) {
      return this.getDeclarations(
        this.checker.getShorthandAssignmentValueSymbol(node),
      );
    }
    if (ts.isBindingElement(node)) {
      const type = this.checker.getTypeAtLocation(node.parent);
      const name = (node.propertyName ?? node.name).getText();
      return this.getDeclarations(type.getProperty(name));
    }
    if (ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node)) {
      return node.initializer ? [node.initializer] : [];
    }
    if (ts.isJsxAttribute(node) && node.initializer) {
      return node.initializer.getChildren().filter(ts.isExpression);
    }
    if (ts.isConditionalExpression(node)) {
      return [node.whenTrue, node.whenFalse];
    }
    if (ts.isCallExpression(node)) {
      return node.expression.getText() === 'useCallback'
        ? [node.arguments[0]]
        : [this.getSignatureDeclaration(node) ?? []].flat();
    }
    return this.valuesByDeclaration.get(node) ?? [];
  }

  private getSignatureDeclaration(node: ts.Node): ts.Node | undefined {
    const [signature] = this.checker
      .getTypeAtLocation(node)
      .getCallSignatures();
    return signature?.declaration;
  }

  private getDeclarations(symbol: ts.Symbol | undefined): ts.Node[] {
    const isAlias = symbol?.declarations?.some(
      node => ts.isImportSpecifier(node) || ts.isImportClause(node),
    );
    const target =
      symbol && isAlias ? this.checker.getAliasedSymbol(symbol) : symbol;
    return target?.declarations ?? [];
  }

  private indexValues(node: ts.Node): void {
    if (ts.isCallExpression(node)) {
      const parameters = this.checker.getResolvedSignature(node)?.parameters;
      node.arguments.forEach((argument, index) =>
        this.addValue(parameters?.[index], argument),
      );
    } else if (ts.isObjectLiteralExpression(node) || ts.isJsxAttributes(node)) {
      const type = this.checker.getContextualType(node)?.getNonNullableType();
      for (const property of node.properties) {
        const name = property.name?.getText() ?? '';
        this.addValue(type?.getProperty(name), property);
      }
    }
  }

  private addValue(symbol: ts.Symbol | undefined, value: ts.Node): void {
    for (const declaration of symbol?.declarations ?? []) {
      // A library's declaration stands for the library's own function.
      if (!declaration.getSourceFile().isDeclarationFile) {
        const values = this.valuesByDeclaration.get(declaration) ?? [];
        this.valuesByDeclaration.set(declaration, [...values, value]);
      }
    }
  }
}
