"""Stand-ins for the .NET modules that both Python hosts provide."""

import sys
from types import ModuleType, SimpleNamespace


def register_module(name, **members):
    sys.modules[name] = ModuleType(name)
    vars(sys.modules[name]).update(members)


def create_enum(names):
    return SimpleNamespace(**{name: name for name in names.split()})


class List(list):
    Add = Append = list.append
    AddRange = list.extend


class Reference:
    Value = None

    def __class_getitem__(cls, _):
        return cls


def parse_color(text):
    return SimpleNamespace(**dict(zip("RGB", bytes.fromhex(text[1:]))))


register_module("clr", Reference=Reference)
register_module("System", Guid=SimpleNamespace(Empty=0))
register_module("System.Collections.Generic", List=List, IList=List)
register_module("System.Drawing", ColorTranslator=SimpleNamespace(FromHtml=parse_color))
